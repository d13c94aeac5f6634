import type {Voucher} from '../../entities/voucher';
import {GiftPreview, DraftForm, SendButtons, useDraft} from '../../features/send-gift';
import {useStrings} from '../../shared/i18n';
import {useAppNavigation, type RouteProps} from '../../shared/routes';
import {AppText, Page, PageScrollView, SectionTitle} from '../../shared/ui';
import {RequireVoucher} from '../../widgets/require-voucher';

function GiftComposer({voucher}: {voucher: Voucher}) {
  const {gift} = useStrings();
  const navigation = useAppNavigation();
  const draft = useDraft(voucher.id);
  return (
    <Page
      title={gift.title}
      onBack={navigation.goBack}
      footer={<SendButtons voucher={voucher} message={draft.text} />}>
      <PageScrollView>
        <DraftForm draft={draft} />
        <SectionTitle>{gift.preview}</SectionTitle>
        <GiftPreview voucher={voucher} message={draft.text} />
        <AppText kind="small" tone="secondary">
          {gift.willCopy}
        </AppText>
      </PageScrollView>
    </Page>
  );
}

export function GiftPage({route}: RouteProps<'Gift'>) {
  return (
    <RequireVoucher id={route.params.id}>
      {voucher => <GiftComposer voucher={voucher} />}
    </RequireVoucher>
  );
}
