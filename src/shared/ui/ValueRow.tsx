import type {Action} from './ActionButton';
import {AppText} from './AppText';
import {Icon} from './icons/Icon';
import {layout} from './layout';
import {ListRow} from './ListRow';
import {memoExceptPress} from './memoExcept';

/** A row that shows a value, and opens the place to change it. */
export const ValueRow = memoExceptPress(function ValueRow(props: Action & {value: string}) {
  const {label, value, onPress} = props;
  return (
    <ListRow label={`${label}, ${value}`} onPress={onPress}>
      <AppText style={layout.fill}>{label}</AppText>
      <AppText kind="strong">{value}</AppText>
      <Icon name="right" size={20} tone="secondary" />
    </ListRow>
  );
});
