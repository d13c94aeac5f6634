import type {Voucher} from '../../../entities/voucher';
import {useDates, useStrings} from '../../../shared/i18n';
import type {Day} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/routes';
import {useCommit, useToast} from '../../../shared/ui';
import {saveExtension} from '../list/answerItems';
import type {ImportItem} from '../list/item';

/** What the list and Review both do, with the snackbar that tells of it. */
export function useImportActions() {
  const {review} = useStrings();
  const dates = useDates();
  const navigation = useAppNavigation();
  const commit = useCommit();
  const toast = useToast();
  const opening = (id: string) => ({
    label: review.open,
    onPress: () => navigation.navigate('Voucher', {id}),
  });

  return {
    announceSaved([first, ...others]: Voucher[]) {
      if (!first) return;
      if (others.length > 0) return toast(review.saved(others.length + 1));
      toast(first.usedAt ? review.savedAsUsed : review.saved(1), opening(first.id));
    },
    /** Resolves to whether it was stored. */
    async extend(item: ImportItem, voucher: Voucher, day: Day) {
      const stored = await commit(saveExtension(item, voucher, day));
      const message = review.extended(dates.format(day, 'withYear'));
      if (stored) toast(message, opening(voucher.id), voucher.name);
      return stored;
    },
  };
}
