import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {issuerOptionsOf, type Voucher} from '../../entities/voucher';
import {useStatusActions} from '../../features/change-status';
import {useStrings} from '../../shared/i18n';
import {selectToday, useAppSelector} from '../../shared/store';
import {Chip, IconOnlyButton, layout, MenuRow, Notice, Sheet} from '../../shared/ui';
import {ExtendDialog} from './ExtendDialog';

/** "Extended" and "Refunded", which note what the issuer did. */
function useIssuerActions(voucher: Voucher) {
  const {usage} = useStrings();
  const {markRefunded} = useStatusActions();
  const [extending, setExtending] = useState(false);
  const options = issuerOptionsOf(voucher, useAppSelector(selectToday));
  const extended = {
    icon: 'calendar',
    label: usage.extended,
    onPress: () => setExtending(true),
  } as const;
  const refunded = {
    icon: 'money',
    label: usage.refunded,
    onPress: () => markRefunded(voucher),
  } as const;
  return {
    options,
    actions: options === 'refundRest' ? [refunded] : [extended, refunded],
    dialog: extending && <ExtendDialog voucher={voucher} onClose={() => setExtending(false)} />,
  };
}

export function IssuerNotice({voucher}: {voucher: Voucher}) {
  const {usage} = useStrings();
  const {options, actions, dialog} = useIssuerActions(voucher);
  if (options === 'ruledOut') return <Notice icon="hourglass" text={usage.noExtension} />;
  if (options !== 'extendOrRefund') return null;
  return (
    <Notice icon="hourglass" text={usage.mayExtend}>
      <View style={layout.wrap}>
        {actions.map(({label, onPress}) => (
          <View key={label} style={styles.chip}>
            <Chip label={label} onPress={onPress} />
          </View>
        ))}
      </View>
      {dialog}
    </Notice>
  );
}

/** The actions that the notice doesn't suggest, yet may apply: small print can be misread. */
export function MoreMenu({voucher}: {voucher: Voucher}) {
  const {detail} = useStrings();
  const {options, actions, dialog} = useIssuerActions(voucher);
  const [open, setOpen] = useState(false);
  if (options === null || options === 'extendOrRefund') return null;
  return (
    <>
      <IconOnlyButton icon="more" label={detail.more} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={detail.more} onDismiss={() => setOpen(false)}>
          {actions.map(action => (
            <MenuRow
              key={action.label}
              {...action}
              onPress={() => {
                setOpen(false);
                action.onPress();
              }}
            />
          ))}
        </Sheet>
      )}
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({chip: {flexGrow: 1}});
