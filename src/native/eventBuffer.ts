import type {Unsubscribe} from '../shared/device';

/** Passes messages on, and keeps those that arrive while nobody listens for the next listener. */
export function createEventBuffer<Message>() {
  const listeners = new Set<(message: Message) => void>();
  const unread: Message[] = [];
  return {
    post(message: Message): void {
      if (listeners.size === 0) unread.push(message);
      listeners.forEach(listener => listener(message));
    },
    subscribe(listener: (message: Message) => void): Unsubscribe {
      listeners.add(listener);
      unread.splice(0).forEach(message => listener(message));
      return () => void listeners.delete(listener);
    },
  };
}
