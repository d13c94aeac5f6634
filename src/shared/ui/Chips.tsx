import {View} from 'react-native';
import {BORDER_WIDTH, CORNER_RADIUS, TOUCH_TARGET, themedStyles} from '../theme';
import type {Action} from './ActionButton';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Icon, type IconName} from './icons/Icon';
import {layout} from './layout';

interface ChipProps extends Action {
  role?: 'button' | 'radio' | 'tab';
  chosen?: boolean;
  hint?: string;
  icon?: IconName;
  /** Follows the label, which is shortened to keep it in view. */
  count?: number;
}

export function Chip(props: ChipProps) {
  const {label, onPress, role = 'button', chosen = false, hint, icon, count} = props;
  const styles = useStyles();
  const counted = count !== undefined;
  const tone = chosen ? 'background' : 'foreground';
  return (
    <AppPressable
      role={role}
      aria-label={counted ? `${label} ${count}` : label}
      aria-checked={role === 'radio' ? chosen : undefined}
      aria-selected={role === 'tab' ? chosen : undefined}
      accessibilityHint={hint}
      onPress={onPress}
      style={({pressed}) => [
        styles.chip,
        role === 'button' && styles.button,
        counted && styles.counted,
        pressed && styles.pressed,
        chosen && styles.chosen,
      ]}>
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <AppText
        kind={chosen || role === 'button' ? 'smallStrong' : 'small'}
        tone={tone}
        numberOfLines={counted ? 1 : 2}
        style={layout.shrink}>
        {label}
      </AppText>
      {counted && (
        <AppText kind="smallStrong" tone={tone}>
          {count}
        </AppText>
      )}
    </AppPressable>
  );
}

interface ChoicesProps<Option> {
  label: string;
  options: readonly Option[];
  chosen: Option | null;
  labelOf(option: Option): string;
  onChoose(option: NoInfer<Option>): void;
  tabs?: boolean;
}

export function ChipChoices<Option extends string>(props: ChoicesProps<Option>) {
  const {label, options, chosen, labelOf, onChoose, tabs} = props;
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={layout.wrap}>
      {options.map(option => (
        <Chip
          key={option}
          role={tabs ? 'tab' : 'radio'}
          label={labelOf(option)}
          chosen={option === chosen}
          onPress={() => onChoose(option)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  chip: {
    flexDirection: 'row',
    gap: 8,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.outline,
    borderRadius: CORNER_RADIUS,
    backgroundColor: palette.field,
  },
  button: {borderColor: palette.foreground, backgroundColor: palette.background},
  counted: {maxWidth: 240},
  pressed: {backgroundColor: palette.tag},
  chosen: {borderColor: palette.foreground, backgroundColor: palette.foreground},
}));
