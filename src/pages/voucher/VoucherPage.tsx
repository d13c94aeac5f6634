import {useMemo, type ComponentType} from 'react';
import {drawnFormatOf, selectVoucher, statusOf, type Voucher} from '../../entities/voucher';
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

/** Hands `Buttons` the voucher, so that a change to it doesn't redraw the page around them. */
function WithVoucher({id, Buttons}: {id: string; Buttons: ComponentType<{voucher: Voucher}>}) {
  const voucher = useAppSelector(state => selectVoucher(state, id));
  return voucher && <Buttons key={id} voucher={voucher} />;
}

export function VoucherPage({route, navigation}: RouteProps<'Voucher'>) {
  const {detail} = useStrings();
  const {id} = route.params;
  // The barcode is drawn first, unless enlarged text may make the buttons take some of its room.
  const hasButtons = useNextFrame(true, useTextScale() > 1);
  const buttons = useMemo(
    () => ({
      tools: hasButtons && <WithVoucher id={id} Buttons={Tools} />,
      footer: hasButtons ? <WithVoucher id={id} Buttons={MainActions} /> : <ButtonRow />,
    }),
    [hasButtons, id],
  );
  // A step to another voucher keeps the frame, so that its arrows keep the focus and take every
  // tap. The keys give the rest a fresh start, with no dialog left open about the last voucher.
  return (
    <RequireVoucher id={id}>
      {voucher => (
        <Page title={detail.title} onBack={navigation.goBack} {...buttons}>
          <TillScrollView voucher={voucher}>
            <Details key={`${id} details`} voucher={voucher} />
          </TillScrollView>
        </Page>
      )}
    </RequireVoucher>
  );
}
