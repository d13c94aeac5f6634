import {useState} from 'react';
import {Platform} from 'react-native';
import {useStrings} from '../../../shared/i18n';
import {CORNER_RADIUS, themedStyles, TOUCH_TARGET} from '../../../shared/theme';
import {AppPressable, AppText, layout, TextField, type TextFieldProps} from '../../../shared/ui';

// A hidden field takes no Hangul, and Android's keyboard would learn a word typed in a plain one.
const SHOWN_KEYBOARD = Platform.select({
  android: 'visible-password',
  ios: 'ascii-capable',
} as const);

type Props = Omit<TextFieldProps, 'label'> & {shownAtFirst?: boolean};

export function PasswordField({shownAtFirst = false, ...field}: Props) {
  const {backup} = useStrings();
  const styles = useStyles();
  const [shown, setShown] = useState(shownAtFirst);
  const toggleLabel = shown ? backup.hide : backup.show;
  return (
    <TextField
      {...field}
      label={backup.password}
      secureTextEntry={!shown}
      keyboardType={shown ? SHOWN_KEYBOARD : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      after={
        <AppPressable
          role="button"
          aria-label={toggleLabel}
          onPress={() => setShown(!shown)}
          style={({pressed}) => [layout.centered, styles.toggle, pressed && styles.pressed]}>
          <AppText kind="smallStrong">{toggleLabel}</AppText>
        </AppPressable>
      }
    />
  );
}

const useStyles = themedStyles(palette => ({
  toggle: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    borderRadius: CORNER_RADIUS,
  },
  pressed: {backgroundColor: palette.tag},
}));
