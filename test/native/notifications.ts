import {eventSource, type Emit} from './nativeModule';
import type {OS} from './phone';

const EVENT = 'app.notifee.notification-event';
export const EVENT_TYPE = {dismissed: 0, press: 1, delivered: 3};

export function createNotifications(os: OS, emit: Emit, androidVersion: number) {
  const pending = new Map<string, {notification: any; trigger: any}>();
  const shown = new Map<string, any>();
  const channels = new Map<string, any>();
  const blockedChannels = new Set<string>();
  const headlessTasks = new Map<string, any>();
  const user = {allowed: null as boolean | null, answersPrompt: true};

  async function getNotificationSettings() {
    // Android has no word for "not asked yet".
    if (os === 'android') return {authorizationStatus: Number(user.allowed), android: {alarm: 0}};
    const authorizationStatus = user.allowed === null ? -1 : Number(user.allowed);
    return {authorizationStatus, ios: {authorizationStatus}};
  }

  const androidOnly = {
    ANDROID_API_LEVEL: androidVersion,
    createChannels: async (created: any[]) => created.forEach(one => channels.set(one.id, one)),
    isChannelCreated: async (id: string) => channels.has(id),
    isChannelBlocked: async (id: string) => blockedChannels.has(id),
    async cancelAllNotificationsWithIds(ids: string[], kind: number) {
      const places = [[pending, shown], [shown], [pending]][kind];
      places.forEach(place => ids.forEach(id => place.delete(id)));
    },
  };
  const iosOnly = {cancelTriggerNotification: async (id: string) => void pending.delete(id)};

  const module = {
    ...eventSource,
    ...(os === 'android' ? androidOnly : iosOnly),
    getNotificationSettings,
    requestPermission() {
      user.allowed ??= user.answersPrompt;
      return getNotificationSettings();
    },
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      pending.set(notification.id, {notification, trigger});
    }),
    getTriggerNotifications: async () => [...pending.values()],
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
    async report(type: number, notification: object, {fireAndForget = false} = {}) {
      const event = {type, detail: {notification, pressAction: {id: 'default'}}};
      if (!fireAndForget) emit(EVENT, event);
      else if (os === 'ios') emit(`${EVENT}-background`, event);
      else await headlessTasks.get(EVENT)()({...event, headless: true});
    },
  };
}
