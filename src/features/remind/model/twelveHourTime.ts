import type {Dictionary} from '../../../shared/i18n';

export const PERIODS = ['am', 'pm'] as const;

export interface TwelveHourTime {
  period: (typeof PERIODS)[number];
  /** 1 to 12. */
  hour: string;
  /** 00 to 59. */
  minute: string;
}

/** From HH:mm, the form that is stored. */
export function toTwelveHour(time: string): TwelveHourTime {
  const hours = Number(time.slice(0, 2));
  return {period: hours < 12 ? 'am' : 'pm', hour: String(hours % 12 || 12), minute: time.slice(3)};
}

export function fromTwelveHour({period, hour, minute}: TwelveHourTime): string {
  const hours = (Number(hour) % 12) + (period === 'pm' ? 12 : 0);
  return `${String(hours).padStart(2, '0')}:${minute}`;
}

export function timeLabel(time: string, strings: Dictionary['reminderSettings']): string {
  const {period, hour, minute} = toTwelveHour(time);
  return strings.timeOfDay(`${hour}:${minute}`, strings.periods[period]);
}
