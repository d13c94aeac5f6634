import type {ReactNode} from 'react';
import {selectVoucher, type Voucher} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import {useRoutes} from '../../shared/routes';
import {useAppSelector} from '../../shared/store';
import {Page, Placard} from '../../shared/ui';

/** Alerts and notifications outlive their voucher, so a screen about one may find it gone. */
export function VoucherGate({id, children}: {id: string; children(voucher: Voucher): ReactNode}) {
  const strings = useStrings();
  const routes = useRoutes();
  const voucher = useAppSelector(state => selectVoucher(state, id));
  if (voucher) return children(voucher);
  return (
    <Page title={strings.detail.title} onBack={routes.goBack}>
      <Placard
        glyph="bin"
        title={strings.voucher.deleted}
        actions={[{label: strings.common.ok, onPress: routes.goBack}]}
      />
    </Page>
  );
}
