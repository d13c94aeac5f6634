import {View} from 'react-native';
import type {Action} from './ActionButton';
import {AppText} from './AppText';
import {Icon, type IconName} from './icons/Icon';
import {layout} from './layout';
import {ListRow} from './ListRow';

interface Props extends Action {
  icon: IconName;
  hint?: string;
  destructive?: boolean;
}

/** One action in a sheet or in Settings. */
export function MenuRow({icon, hint, destructive, ...action}: Props) {
  const tone = destructive ? 'danger' : 'foreground';
  return (
    <ListRow {...action} accessibilityHint={hint}>
      <Icon name={icon} size={32} tone={tone} />
      <View style={layout.fill}>
        <AppText kind="strong" tone={tone}>
          {action.label}
        </AppText>
        {hint !== undefined && (
          <AppText kind="small" tone="secondary">
            {hint}
          </AppText>
        )}
      </View>
    </ListRow>
  );
}
