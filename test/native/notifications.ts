import {eventSource, type Emit} from './nativeModule';
import type {OS} from './phone';

const EVENT = 'app.notifee.notification-event';
export const EVENT_TYPE = {dismissed: 0, press: 1, actionPress: 2, delivered: 3};

export function createNotifications(os: OS, emit: Emit, androidVersion: number) {
  const pending = new Map<string, {notification: any; trigger: any}>();
  const shown = new Map<string, any>();
  const channels = new Map<string, any>();
  const blockedChannels = new Set<string>();
  const headlessTasks = new Map<string, any>();
  const user = {allowed: null as boolean | null, answersPrompt: true};
  let prompted = false;

  async function getNotificationSettings() {
    if (os === 'android') {
      const refused = androidVersion >= 33 && !prompted ? -1 : 0;
      return {authorizationStatus: user.allowed ? 1 : refused, android: {alarm: 0}};
    }
    const authorizationStatus = user.allowed === null ? -1 : Number(user.allowed);
    return {authorizationStatus, ios: {authorizationStatus}};
  }

  const androidOnly = {
    createChannels: async (created: any[]) => created.forEach(one => channels.set(one.id, one)),
    isChannelCreated: async (id: string) => channels.has(id),
    isChannelBlocked: async (id: string) => blockedChannels.has(id),
    async cancelAllNotificationsWithIds(ids: string[], kind: number) {
      const places = [[pending, shown], [shown], [pending]][kind];
      places.forEach(place => ids.forEach(id => place.delete(id)));
    },
  };
  const iosOnly = {
    cancelTriggerNotification: async (id: string) => void pending.delete(id),
    cancelDisplayedNotification: async (id: string) => void shown.delete(id),
    setNotificationCategories: jest.fn(async () => {}),
  };

  const module = {
    ...eventSource,
    ...(os === 'android' ? androidOnly : iosOnly),
    getConstants: () => ({ANDROID_API_LEVEL: os === 'android' ? androidVersion : 0}),
    getNotificationSettings,
    requestPermission() {
      prompted = true;
      user.allowed ??= user.answersPrompt;
      return getNotificationSettings();
    },
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      pending.set(notification.id, {notification, trigger});
    }),
    getTriggerNotifications: async () => [...pending.values()],
    displayNotification: async (notification: any) => void shown.set(notification.id, notification),
    getDisplayedNotifications: async () =>
      [...shown].map(([id, notification]) => ({id, notification, date: String(Date.now())})),
    cancelAllNotifications: async () => [pending, shown].forEach(place => place.clear()),
    getInitialNotification: jest.fn(async (): Promise<object | null> => null),
  };

  return {
    module,
    pending,
    shown,
    channels,
    blockedChannels,
    user,
    registerHeadlessTask: (name: string, provider: any) => headlessTasks.set(name, provider),
    deliver(id: string) {
      const {notification} = pending.get(id)!;
      pending.delete(id);
      shown.set(id, notification);
      return notification;
    },
    async report(
      type: number,
      notification: object,
      {inBackground = false, action = 'default'} = {},
    ) {
      const event = {type, detail: {notification, pressAction: {id: action}}};
      if (!inBackground) emit(EVENT, event);
      else if (os === 'ios') emit(`${EVENT}-background`, event);
      else await headlessTasks.get(EVENT)()({...event, headless: true});
    },
  };
}
