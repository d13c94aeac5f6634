import {View, type DimensionValue} from 'react-native';
import {BORDER_WIDTH, CORNER_RADIUS, TOUCH_TARGET, themedStyles} from '../theme';
import type {Action} from './ActionButton';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Icon, type IconName} from './icons/Icon';
import {layout} from './layout';
import {memoExceptPress} from './memoExcept';

interface ChipProps extends Action {
  role?: 'button' | 'radio' | 'tab';
  chosen?: boolean;
  disabled?: boolean;
  destructive?: boolean;
  hint?: string;
  icon?: IconName;
  /** Follows the label, which is shortened to keep it in view. */
  count?: number;
  width?: DimensionValue;
}

const LABEL_TONES = {
  button: 'foreground',
  destructive: 'danger',
  option: 'foreground',
  chosen: 'background',
  disabled: 'secondary',
} as const;

function lookOf({role = 'button', chosen, disabled, destructive}: ChipProps) {
  if (disabled) return 'disabled';
  if (role === 'button') return destructive ? 'destructive' : 'button';
  return chosen ? 'chosen' : 'option';
}

export const Chip = memoExceptPress(function Chip(props: ChipProps) {
  const {
    label,
    onPress,
    role = 'button',
    chosen = false,
    disabled,
    hint,
    icon,
    count,
    width,
  } = props;
  const styles = useStyles();
  const counted = count !== undefined;
  const look = lookOf(props);
  const tone = LABEL_TONES[look];
  return (
    <AppPressable
      role={role}
      aria-label={counted ? `${label} ${count}` : label}
      aria-checked={role === 'radio' ? chosen : undefined}
      aria-selected={role === 'tab' ? chosen : undefined}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
      style={({pressed}) => [
        styles.chip,
        styles[look],
        counted && styles.counted,
        width !== undefined && {width},
        pressed && !chosen && styles.pressed,
      ]}>
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <AppText
        kind={look === 'option' ? 'small' : 'smallStrong'}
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
});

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
    gap: 4,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderWidth: BORDER_WIDTH,
    borderRadius: CORNER_RADIUS,
  },
  button: {borderColor: palette.foreground},
  destructive: {borderColor: palette.danger},
  option: {borderColor: palette.outline, backgroundColor: palette.field},
  disabled: {borderColor: palette.tag},
  counted: {gap: 8, maxWidth: 240},
  pressed: {backgroundColor: palette.tag},
  chosen: {borderColor: palette.foreground, backgroundColor: palette.foreground},
}));
