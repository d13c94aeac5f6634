import {use, useState, type ReactNode, type Ref} from 'react';
import {Platform, View, type TextInput, type TextInputProps} from 'react-native';
import {
  CORNER_RADIUS,
  FONT_FAMILIES,
  BORDER_WIDTH,
  TOUCH_TARGET,
  themedStyles,
  usePalette,
} from '../theme';
import {AppText} from './AppText';
import {layout} from './layout';
import {LiveText} from './LiveText';
import {MAX_TEXT_SCALE, TextSizeContext, useTextScale} from './textSize';

const LINE_HEIGHT = 24;
const MULTILINE_PADDING = 20;

export interface FieldNote {
  text: string;
  /** A problem is red. Anything else only asks for a look. */
  problem?: boolean;
}

interface LabelledFieldProps {
  label?: string;
  note?: FieldNote;
  counter?: string;
  /** Under the note. */
  footer?: ReactNode;
  /** For the whole of it, from label to footer. */
  frameRef?: Ref<View>;
  children: ReactNode;
}

export function LabelledField(props: LabelledFieldProps) {
  const {label, note, counter, footer, frameRef, children} = props;
  return (
    <View ref={frameRef} style={useStyles().labelled}>
      {label !== undefined && (
        <AppText kind="small" tone="secondary" aria-hidden>
          {label}
        </AppText>
      )}
      {children}
      {(note || counter !== undefined) && (
        <View style={layout.row}>
          <LiveText
            kind={note?.problem ? 'small' : 'smallStrong'}
            tone={note?.problem ? 'danger' : 'foreground'}
            style={layout.fill}>
            {note?.text}
          </LiveText>
          {counter !== undefined && (
            <AppText kind="small" tone={note?.problem ? 'danger' : 'secondary'}>
              {counter}
            </AppText>
          )}
        </View>
      )}
      {footer}
    </View>
  );
}

export interface TextFieldProps
  extends Omit<TextInputProps, 'style' | 'defaultValue'>, Omit<LabelledFieldProps, 'children'> {
  /** Required: a dialog's field is remounted after a screen covers it, and must show what counts. */
  value: string;
  ref?: Ref<TextInput>;
  label: string;
  labelHidden?: boolean;
  /** How many lines a `multiline` box shows at once. */
  visibleLines?: number;
  before?: ReactNode;
  after?: ReactNode;
}

export function TextField({counter, footer, frameRef, ...props}: TextFieldProps) {
  const {label, labelHidden, note, visibleLines = 4, before, after, ...input} = props;
  const styles = useStyles();
  const palette = usePalette();
  const {TextInput} = use(TextSizeContext);
  const height =
    (visibleLines * LINE_HEIGHT + MULTILINE_PADDING) * useTextScale() + 2 * BORDER_WIDTH;
  const [focused, setFocused] = useState(false);
  const box = [styles.box, (focused || note) && styles.marked, note?.problem && styles.wrong];
  const hasButtons = before !== undefined || after !== undefined;
  const textInput = (
    <TextInput
      aria-label={label}
      accessibilityHint={note?.text}
      autoComplete="off"
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      keyboardAppearance={palette.scheme}
      placeholderTextColor={palette.secondary}
      cursorColor={palette.foreground}
      selectionHandleColor={palette.foreground}
      // iOS thins this colour itself and uses it for the caret; Android paints it solid.
      selectionColor={Platform.OS === 'ios' ? palette.foreground : palette.softShadow}
      {...input}
      onFocus={event => {
        setFocused(true);
        input.onFocus?.(event);
      }}
      onBlur={event => {
        setFocused(false);
        input.onBlur?.(event);
      }}
      style={[
        styles.input,
        hasButtons ? styles.inBox : box,
        input.multiline && [styles.multiline, {height}],
      ]}
    />
  );
  return (
    <LabelledField
      label={labelHidden ? undefined : label}
      note={note}
      counter={counter}
      footer={footer}
      frameRef={frameRef}>
      {hasButtons ? (
        <View style={[styles.withButtons, box]}>
          {before && <View style={styles.before}>{before}</View>}
          {textInput}
          {after}
        </View>
      ) : (
        textInput
      )}
    </LabelledField>
  );
}

const useStyles = themedStyles(palette => ({
  labelled: {gap: 4},
  withButtons: {flexDirection: 'row', alignItems: 'center'},
  inBox: {flex: 1, minWidth: 0, minHeight: TOUCH_TARGET},
  box: {
    minHeight: TOUCH_TARGET + 2 * BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.field,
    borderRadius: CORNER_RADIUS,
    backgroundColor: palette.field,
  },
  marked: {borderColor: palette.foreground},
  wrong: {borderColor: palette.danger},
  before: {paddingLeft: 12},
  input: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    fontFamily: FONT_FAMILIES.plain,
    fontSize: 16,
    color: palette.foreground,
  },
  multiline: {lineHeight: LINE_HEIGHT, textAlignVertical: 'top'},
}));
