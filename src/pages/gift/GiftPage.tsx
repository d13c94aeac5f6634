import {useRef} from 'react';
import type {View} from 'react-native';
import {lengthOfMessage, MESSAGE_LIMIT, trimMessage} from '../../entities/gift';
import type {Voucher} from '../../entities/voucher';
import {
  CardOptions,
  DraftForm,
  GiftCard,
  leavesPinBehind,
  SendButtons,
  useCardPhoto,
  useDraft,
} from '../../features/send-gift';
import {useStrings} from '../../shared/i18n';
import {useAppNavigation, type RouteProps} from '../../shared/routes';
import {NextFrame, Notice, Page, PageScrollView, SectionTitle} from '../../shared/ui';
import {RequireVoucher} from '../../widgets/require-voucher';

function GiftComposer({voucher}: {voucher: Voucher}) {
  const {gift} = useStrings();
  const navigation = useAppNavigation();
  const draft = useDraft(voucher.id);
  const photo = useCardPhoto(voucher);
  const card = useRef<View>(null);
  const message = trimMessage(draft.text);
  return (
    <Page
      avoidsKeyboard
      title={gift.title}
      onBack={navigation.goBack}
      footer={
        <SendButtons
          voucher={voucher}
          message={message}
          card={card}
          photo={photo}
          disabled={lengthOfMessage(draft.text) > MESSAGE_LIMIT}
        />
      }>
      <PageScrollView>
        <DraftForm draft={draft} />
        {leavesPinBehind(voucher, message) && <Notice text={gift.warnings.pin} />}
        <CardOptions voucher={voucher} photo={photo} />
        <SectionTitle>{gift.preview}</SectionTitle>
        <NextFrame>
          <GiftCard
            ref={card}
            voucher={voucher}
            template={draft.template}
            message={message}
            photo={photo.shown}
          />
        </NextFrame>
      </PageScrollView>
    </Page>
  );
}

export function GiftPage({route}: RouteProps<'Gift'>) {
  return (
    <RequireVoucher id={route.params.id}>
      {voucher => <GiftComposer key={`${voucher.id} ${voucher.photo?.name}`} voucher={voucher} />}
    </RequireVoucher>
  );
}
