import type {Clock} from '../../src/shared/device';
import {createSignal, phone} from './phone';

const ticks = createSignal();

// Asking the browser is slow, so it is asked only when the clock moves.
const askForZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;
let zone = askForZone();

export const clock: Clock = {
  now: () => Date.now() + phone.get().clockOffset,
  timeZone: () => zone,
  onTick: ticks.on,
};

// Polled, because the panel, the computer's settings and a laptop's sleep all move this clock.
const face = () => `${Math.floor(clock.now() / 60_000)} ${new Date().getTimezoneOffset()}`;
let shown = face();
function tickIfMoved() {
  if (shown === face()) return;
  shown = face();
  zone = askForZone();
  ticks.emit();
}
setInterval(tickIfMoved, 500);

export function setClock(instant: number) {
  phone.set({clockOffset: instant - Date.now()});
  tickIfMoved();
}
