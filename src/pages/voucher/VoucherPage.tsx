import {useRef, useState} from 'react';
import {View} from 'react-native';
import {drawnFormatOf, statusOf, type Voucher} from '../../entities/voucher';
import {DeleteButton} from '../../features/delete-voucher';
import {useStatusActions} from '../../features/change-status';
import {RemindersLeft} from '../../features/remind';
import {useFullBrightness} from '../../features/show-at-till';
import {useStrings} from '../../shared/i18n';
import {useAppNavigation, type RouteProps} from '../../shared/routes';
import {selectToday, useAppSelector} from '../../shared/store';
import {
  ActionButton,
  AppText,
  ButtonRow,
  IconOnlyButton,
  Page,
  PageScrollView,
  SectionTitle,
} from '../../shared/ui';
import {RequireVoucher} from '../../widgets/require-voucher';
import {ExtendOffer} from './ExtendOffer';
import {Heading} from './Heading';
import {PhotoButton} from './PhotoButton';
import {TillTicket} from './TillTicket';

function Actions({voucher}: {voucher: Voucher}) {
  const {gift, usage} = useStrings();
  const navigation = useAppNavigation();
  const statusActions = useStatusActions();
  const used = voucher.usedAt !== null;
  return (
    <ButtonRow>
      <ActionButton
        label={gift.title}
        onPress={() => navigation.navigate('Gift', {id: voucher.id})}
      />
      <ActionButton
        kind="primary"
        label={used ? usage.undoUsed : usage.markUsed}
        onPress={() => (used ? statusActions.undoUsed(voucher) : statusActions.markUsed(voucher))}
      />
    </ButtonRow>
  );
}

function Passage({title, text}: {title: string; text: string | null}) {
  if (!text) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <AppText selectable>{text}</AppText>
    </>
  );
}

function Details({voucher}: {voucher: Voucher}) {
  const {detail, form} = useStrings();
  const navigation = useAppNavigation();
  const status = statusOf(voucher, useAppSelector(selectToday));
  const ticketEnd = useRef(Infinity);
  const [ticketInView, setTicketInView] = useState(true);
  const drawn = drawnFormatOf(voucher) !== null;
  useFullBrightness(ticketInView && (drawn || voucher.photo !== null));

  const tools = (
    <>
      <IconOnlyButton
        icon="pencil"
        label={detail.edit}
        onPress={() => navigation.navigate('Edit', {id: voucher.id})}
      />
      <DeleteButton voucher={voucher} onDelete={navigation.goBack} />
    </>
  );
  return (
    <Page
      title={detail.title}
      onBack={navigation.goBack}
      tools={tools}
      footer={<Actions voucher={voucher} />}>
      <PageScrollView
        scrollEventThrottle={16}
        onScroll={event => setTicketInView(event.nativeEvent.contentOffset.y < ticketEnd.current)}>
        <Heading voucher={voucher} />
        <View
          onLayout={({nativeEvent: {layout}}) => (ticketEnd.current = layout.y + layout.height)}>
          <TillTicket voucher={voucher} />
        </View>
        {status === 'expired' && <ExtendOffer voucher={voucher} />}
        <Passage title={detail.giftMessage} text={voucher.giftMessage} />
        <Passage title={form.memo} text={voucher.memo} />
        {status === 'unused' && (
          <>
            <SectionTitle>{detail.reminders}</SectionTitle>
            <RemindersLeft expiryDate={voucher.expiryDate} />
          </>
        )}
        {drawn && voucher.photo && (
          <>
            <SectionTitle>{detail.photo}</SectionTitle>
            <PhotoButton photo={voucher.photo} />
          </>
        )}
      </PageScrollView>
    </Page>
  );
}

export function VoucherPage({route: {params}}: RouteProps<'Voucher'>) {
  return (
    <RequireVoucher id={params.id}>
      {voucher => <Details key={params.id} voucher={voucher} />}
    </RequireVoucher>
  );
}
