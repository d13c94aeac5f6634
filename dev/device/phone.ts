import type {
  LibraryAccess,
  NotificationPermission,
  ScheduledReminder,
  ThemeChoice,
  Unsubscribe,
} from '../../src/shared/device';

export function createSignal<Args extends unknown[] = []>() {
  const listeners = new Set<(...args: Args) => void>();
  return {
    listeners,
    emit: (...args: Args) => [...listeners].forEach(listener => listener(...args)),
    on(listener: (...args: Args) => void): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

const FACTORY_STATE = {
  clockOffset: 0,
  notificationPermission: 'undetermined' as NotificationPermission,
  cameraAllowed: true,
  galleryAllowed: true,
  libraryAccess: 'undetermined' as LibraryAccess | 'undetermined',
  libraryCount: 0,
  kakaoTalkInstalled: true,
  slowKakaoTalk: false,
  smsTakesImages: true,
  hibernates: false,
  storageFull: false,
  fullBrightness: false,
  keptAwake: false,
  textScale: 1,
  themeChoice: 'system' as ThemeChoice,
  settingsOpened: false,
  clipboard: '',
  pending: [] as ScheduledReminder[],
  delivered: [] as ScheduledReminder[],
  lastHandOff: null as {channel: string; text: string; cardUri?: string} | null,
};

export type PhoneState = typeof FACTORY_STATE;

/** These end with the app, so a change to them alone isn't stored. */
const AT_START = {fullBrightness: false, keptAwake: false};

const changes = createSignal();
let state: PhoneState = {
  ...FACTORY_STATE,
  ...JSON.parse(localStorage.getItem('phone') ?? '{}'),
  ...AT_START,
};

let stored = state;

// Once for a run of changes, as when 50 reminders are scheduled: it takes the app's own thread.
function store() {
  if (stored !== state) localStorage.setItem('phone', JSON.stringify((stored = state)));
}

/** What the operating system would know. Like it, this outlives a restart of the app. */
export const phone = {
  get: () => state,
  onChange: changes.on,
  set(update: Partial<PhoneState>) {
    state = {...state, ...update};
    if (Object.keys(update).some(key => !(key in AT_START))) queueMicrotask(store);
    changes.emit();
  },
};

/** Called before each write, which fails while the panel says that the disk is full. */
export function needRoom(): void {
  if (state.storageFull) throw new DOMException('No space left', 'QuotaExceededError');
}
