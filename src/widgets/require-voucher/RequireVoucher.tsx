import type {ReactNode} from 'react';
import {selectVoucher, type Voucher} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import {useAppNavigation} from '../../shared/routes';
import {useAppSelector} from '../../shared/store';
import {Page, EmptyState} from '../../shared/ui';

/** Alerts and notifications outlive their voucher, so a screen about one may find it gone. */
export function RequireVoucher({
  id,
  children,
}: {
  id: string;
  children(voucher: Voucher): ReactNode;
}) {
  const strings = useStrings();
  const navigation = useAppNavigation();
  const voucher = useAppSelector(state => selectVoucher(state, id));
  if (voucher) return children(voucher);
  return (
    <Page title={strings.detail.title} onBack={navigation.goBack}>
      <EmptyState
        icon="bin"
        title={strings.voucher.deleted}
        actions={[{label: strings.common.ok, onPress: navigation.goBack}]}
      />
    </Page>
  );
}
