import type {Voucher} from '../../entities/voucher';
import {GiftPreview, DraftForm, SendButtons, useDraft} from '../../features/send-gift';
import {useStrings} from '../../shared/i18n';
import {useRoutes, type RouteProps} from '../../shared/routes';
import {AppText, Page, Scroller, SectionTitle} from '../../shared/ui';
import {VoucherGate} from '../../widgets/voucher-gate';

function GiftComposer({voucher}: {voucher: Voucher}) {
  const {gift} = useStrings();
  const routes = useRoutes();
  const draft = useDraft(voucher.id);
  return (
    <Page
      title={gift.title}
      onBack={routes.goBack}
      footer={<SendButtons voucher={voucher} message={draft.text} />}>
      <Scroller>
        <DraftForm draft={draft} />
        <SectionTitle>{gift.preview}</SectionTitle>
        <GiftPreview voucher={voucher} message={draft.text} />
        <AppText kind="small" tone="secondary">
          {gift.willCopy}
        </AppText>
      </Scroller>
    </Page>
  );
}

export function GiftPage({route}: RouteProps<'Gift'>) {
  return (
    <VoucherGate id={route.params.id}>{voucher => <GiftComposer voucher={voucher} />}</VoucherGate>
  );
}
