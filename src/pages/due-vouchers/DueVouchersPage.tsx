import {useMemo} from 'react';
import {selectByExpiry} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import type {RouteProps} from '../../shared/routes';
import {useAppSelector} from '../../shared/store';
import {EmptyState, Page} from '../../shared/ui';
import {PlainVoucherList} from '../../widgets/voucher-list';

/** The vouchers that a shared notification counts, and no others. */
export function DueVouchersPage({navigation, route}: RouteProps<'DueVouchers'>) {
  const strings = useStrings().dueVouchers;
  const {ids} = route.params;
  const all = useAppSelector(selectByExpiry);
  const vouchers = useMemo(() => {
    const counted = new Set(ids);
    return all.filter(({id}) => counted.has(id));
  }, [all, ids]);

  return (
    <Page title={strings.title} onBack={navigation.goBack}>
      {vouchers.length > 0 ? (
        <PlainVoucherList
          scrollsToTopOn={ids}
          entries={[strings.count(vouchers.length), ...vouchers]}
        />
      ) : (
        <EmptyState icon="bellAsleep" title={strings.emptyTitle} hint={strings.emptyHint} />
      )}
    </Page>
  );
}
