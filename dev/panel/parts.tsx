import {useSyncExternalStore, type ReactNode} from 'react';
import {wallClock} from '../../src/shared/lib';
import {clock} from '../device/clock';
import {phone, type PhoneState} from '../device/phone';
import {leaveAndReturn} from '../device/system';

/** One fact at a time, since the panel is redrawn on the app's own thread. */
export const usePhone = <Key extends keyof PhoneState>(key: Key) =>
  useSyncExternalStore(phone.onChange, () => phone.get()[key]);

export function changeInSettings(update: Partial<PhoneState>) {
  phone.set({...update, settingsOpened: false});
  leaveAndReturn();
}

export function stamp(instant: number): string {
  const {day, time} = wallClock(instant, clock.timeZone());
  return `${day} ${time}`;
}

export function Section({title, children}: {title: string; children: ReactNode}) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}
