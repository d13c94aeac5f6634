import {version} from '../../package.json';
import type {System} from '../../src/shared/device';
import {dictionaryFor, languageOf} from '../../src/shared/i18n';
import {textSizeAt} from '../textSize';
import {createSignal, phone} from './phone';

const foreground = createSignal<[boolean]>();
const back = createSignal();

export const system: System = {
  appVersion: version,
  languages: () => [...navigator.languages],
  textSize: () => textSizeAt(phone.get().textScale),
  onTextSizeChange: phone.onChange,
  onForegroundChange: foreground.on,
  onBack: back.on,
  hibernatesWhenUnused: async () => phone.get().hibernates,
  openSettings: async () => phone.set({settingsOpened: true}),
};

/** As after a visit to the system's settings. */
export function leaveAndReturn() {
  foreground.emit(false);
  foreground.emit(true);
}

/** Android's Back. Navigation hears it only on a phone, so here it presses the screen's own. */
export function pressBack() {
  const topmost = [...back.listeners].at(-1);
  if (topmost) return topmost();
  const label = dictionaryFor(languageOf(system.languages())).common.back;
  document.querySelector<HTMLElement>(`#phone [aria-label="${label}"]:not([inert] *)`)?.click();
}

document.documentElement.lang = languageOf(system.languages());
document.addEventListener('visibilitychange', () =>
  foreground.emit(document.visibilityState === 'visible'),
);
addEventListener('languagechange', leaveAndReturn);
addEventListener('keydown', event => event.key === 'Escape' && pressBack(), {capture: true});
