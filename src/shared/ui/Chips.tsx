import {View} from 'react-native';
import {CORNER_RADIUS, TOUCH_TARGET, themedStyles} from '../theme';
import type {Action} from './ActionButton';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {layout} from './layout';

interface ChipProps extends Action {
  role?: 'button' | 'radio' | 'tab';
  chosen?: boolean;
  hint?: string;
}

export function Chip({label, onPress, role = 'button', chosen = false, hint}: ChipProps) {
  const styles = useStyles();
  return (
    <AppPressable
      role={role}
      aria-label={label}
      aria-checked={role === 'radio' ? chosen : undefined}
      aria-selected={role === 'tab' ? chosen : undefined}
      accessibilityHint={hint}
      onPress={onPress}
      style={({pressed}) => [styles.chip, pressed && styles.pressed, chosen && styles.chosen]}>
      <AppText
        kind={chosen ? 'smallStrong' : 'small'}
        tone={chosen ? 'background' : 'foreground'}
        numberOfLines={2}>
        {label}
      </AppText>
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
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: CORNER_RADIUS,
    backgroundColor: palette.field,
  },
  pressed: {backgroundColor: palette.tag},
  chosen: {backgroundColor: palette.foreground},
}));
