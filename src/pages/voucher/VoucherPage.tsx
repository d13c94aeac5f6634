import {drawnFormatOf, statusOf, type Voucher} from '../../entities/voucher';
import {useStatusActions} from '../../features/change-status';
import {DeleteButton} from '../../features/delete-voucher';
import {RemindersLeft} from '../../features/remind';
import {Balance, SpendList} from '../../features/spend-part';
import {useStrings} from '../../shared/i18n';
import {useAppNavigation, type RouteProps} from '../../shared/routes';
import {selectToday, useAppSelector} from '../../shared/store';
import {
  AppText,
  ButtonRow,
  IconOnlyButton,
  Page,
  SectionTitle,
  useNextFrame,
  useTextScale,
} from '../../shared/ui';
import {RequireVoucher} from '../../widgets/require-voucher';
import {IssuerNotice, MoreMenu} from './IssuerOptions';
import {MainActions} from './MainActions';
import {PhotoButton} from './PhotoButton';
import {TillScrollView} from './TillScrollView';

function Passage({title, text}: {title: string; text: string | null}) {
  if (!text) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <AppText selectable>{text}</AppText>
    </>
  );
}

/** All that lies under the ticket. */
function Details({voucher}: {voucher: Voucher}) {
  const {detail, form} = useStrings();
  const {change, offerUndo} = useStatusActions();
  const status = statusOf(voucher, useAppSelector(selectToday));
  return (
    <>
      <Balance voucher={voucher} onSpent={offerUndo} />
      <SpendList
        spends={voucher.spends}
        onUndo={(changes, message) => change([voucher], changes, message)}
      />
      <Passage title={detail.giftMessage} text={voucher.giftMessage} />
      <Passage title={form.memo} text={voucher.memo} />
      {status === 'unused' && (
        <>
          <SectionTitle>{detail.reminders}</SectionTitle>
          <RemindersLeft {...voucher} />
        </>
      )}
      {!voucher.usedAt && <IssuerNotice voucher={voucher} />}
      {drawnFormatOf(voucher) && voucher.photo && (
        <>
          <SectionTitle>{detail.photo}</SectionTitle>
          <PhotoButton photo={voucher.photo} />
        </>
      )}
    </>
  );
}

function Tools({voucher}: {voucher: Voucher}) {
  const {detail} = useStrings();
  const navigation = useAppNavigation();
  return (
    <>
      <IconOnlyButton
        icon="pencil"
        label={detail.edit}
        onPress={() => navigation.navigate('Edit', {id: voucher.id})}
      />
      <DeleteButton voucher={voucher} onDelete={navigation.goBack} />
      {!voucher.usedAt && <MoreMenu voucher={voucher} />}
    </>
  );
}

export function VoucherPage({route, navigation}: RouteProps<'Voucher'>) {
  const {detail} = useStrings();
  const {id} = route.params;
  // The barcode is drawn first, unless enlarged text may make the buttons take some of its room.
  const hasButtons = useNextFrame(true, useTextScale() > 1);
  // A step to another voucher keeps the frame, so that its arrows keep the focus and take every
  // tap. The keys give the rest a fresh start, with no dialog left open about the last voucher.
  return (
    <RequireVoucher id={id}>
      {voucher => (
        <Page
          title={detail.title}
          onBack={navigation.goBack}
          tools={hasButtons && <Tools key={id} voucher={voucher} />}
          footer={hasButtons ? <MainActions key={id} voucher={voucher} /> : <ButtonRow />}>
          <TillScrollView voucher={voucher}>
            <Details key={`${id} details`} voucher={voucher} />
          </TillScrollView>
        </Page>
      )}
    </RequireVoucher>
  );
}
