import {useDates} from '../../../shared/i18n';
import {wallClock} from '../../../shared/lib';
import {selectTimeZone, useAppSelector} from '../../../shared/store';

/** Gives a function that words the day of a timestamp. */
export function useBackupDate() {
  const dates = useDates();
  const timeZone = useAppSelector(selectTimeZone);
  return (timestamp: string) =>
    dates.format(wallClock(Date.parse(timestamp), timeZone).day, 'withYear');
}
