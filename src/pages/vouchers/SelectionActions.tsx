import {use, useEffect, useState} from 'react';
import {View} from 'react-native';
import type {Status} from '../../entities/voucher';
import {useStatusActions} from '../../features/change-status';
import {DeleteDialog} from '../../features/delete-voucher';
import {useDevice} from '../../shared/device';
import {useStrings} from '../../shared/i18n';
import {Chip, layout, ScreenFocusContext} from '../../shared/ui';
import type {Selection} from './useSelection';

/** Takes the place of the tabs. At the foot, the last action's snackbar would lie over it. */
export function SelectionActions({selection, tab}: {selection: Selection; tab: Status}) {
  const {common, list, usage} = useStrings();
  const statusActions = useStatusActions();
  const [asking, setAsking] = useState(false);
  const {vouchers, hasAll, stop} = selection;
  const disabled = vouchers.length === 0;
  // Midnight, or a notification's "Mark used", has taken the last of them off this tab.
  if (asking && disabled) setAsking(false);

  const {system} = useDevice();
  const focused = use(ScreenFocusContext);
  useEffect(() => (focused ? system.onBack(stop) : undefined), [focused, stop, system]);

  function markUsed() {
    stop();
    statusActions.markAllUsed(vouchers);
  }

  return (
    <View style={layout.wrap}>
      <Chip
        label={hasAll ? list.selectNone : list.selectAll}
        onPress={hasAll ? selection.selectNone : selection.selectAll}
      />
      {tab !== 'used' && <Chip label={usage.markUsed} disabled={disabled} onPress={markUsed} />}
      <Chip destructive label={common.delete} disabled={disabled} onPress={() => setAsking(true)} />
      {asking && (
        <DeleteDialog vouchers={vouchers} onDelete={stop} onCancel={() => setAsking(false)} />
      )}
    </View>
  );
}
