import {detailedStatusOf} from '../../entities/voucher';
import {causeOf, fieldsToCheck, type ImportRow} from '../../features/register-voucher';
import {useDates, useStrings} from '../../shared/i18n';
import {selectToday, useAppSelector} from '../../shared/store';

interface RowText {
  title: string;
  /** The brand and the date. */
  facts: string[];
  /** Why it is in its group, where the heading doesn't say. */
  note?: string;
}

export function useRowText({item, group, twin}: ImportRow): RowText {
  const strings = useStrings();
  const {importList, review} = strings;
  const dates = useDates();
  const today = useAppSelector(selectToday);

  const {reading, failure} = item;
  const origin = item.image?.name ?? (item.text ? importList.message : importList.picture);
  if (failure) return {title: origin, facts: [], note: causeOf(failure, strings)};
  if (!reading || group === 'notVoucher') return {title: origin, facts: []};

  const noteOf = () => {
    switch (group) {
      case 'toCheck':
        return importList.check(fieldsToCheck(reading, today).map(key => importList.fields[key]));
      case 'extended':
        return twin && importList.savedUntil(dates.brief(twin.expiryDate, today));
      case 'duplicate':
        if (twin && !twin.usedAt && reading.looksUsed) return review.stamped;
        return twin ? importList.savedAs[detailedStatusOf(twin, today)] : importList.twiceInList;
      case 'spent':
        return reading.looksUsed ? review.stamped : strings.voucher.status.expired;
    }
  };
  const date = reading.expiryDate && dates.brief(reading.expiryDate, today);
  return {
    title: reading.name || origin,
    facts: [reading.brand, date].filter(Boolean),
    note: noteOf(),
  };
}
