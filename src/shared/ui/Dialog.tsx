import {use, useEffect, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Portal} from 'react-native-paper';
import Animated, {useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SHADOW_OFFSET, raised, themedStyles} from '../theme';
import {KeyboardAvoider} from './KeyboardAvoider';
import {ActionButton, ButtonRow, type ActionButtonProps} from './ActionButton';
import {Backdrop} from './Backdrop';
import {AppText} from './AppText';
import {layout} from './layout';
import {OVERLAY_SPRING, useOverlay} from './overlays';
import {ScreenFocusContext} from './screenFocus';

interface Props {
  title: string;
  lines?: string[];
  actions: ActionButtonProps[];
  /** For Back, and for a tap outside. */
  onDismiss(): void;
  closesOnBackdrop?: boolean;
  /** Gives up the gutters on a narrow screen. */
  wide?: boolean;
  /** For a dialog with a text field. Following the keyboard makes any other slower to open. */
  avoidsKeyboard?: boolean;
  /** Drawn in a portal: it reaches the store and theme, but no screen's own context. */
  children?: ReactNode;
}

function Card({
  title,
  lines = [],
  actions,
  onDismiss,
  closesOnBackdrop = true,
  wide,
  avoidsKeyboard,
  children,
}: Props) {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const scale = useSharedValue(0.94);
  const popIn = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
  useOverlay(onDismiss);
  useEffect(() => scale.set(withSpring(1, OVERLAY_SPRING)), [scale]);
  const Frame = avoidsKeyboard ? KeyboardAvoider : View;

  return (
    <Portal>
      <Frame style={[layout.fill, layout.centered, wide ? styles.wide : layout.gutters]}>
        <Backdrop onPress={closesOnBackdrop ? onDismiss : undefined} />
        <Animated.View
          role="dialog"
          aria-modal
          accessibilityViewIsModal
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          style={[styles.card, {marginTop: top + 8, marginBottom: bottom + 8}, popIn]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText kind="heading" role="heading" centered>
              {title}
            </AppText>
            {lines.map(line => (
              <AppText key={line} kind="small" tone="secondary" centered>
                {line}
              </AppText>
            ))}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <ButtonRow>
              {actions.map(action => (
                <ActionButton key={action.label} {...action} />
              ))}
            </ButtonRow>
          </View>
        </Animated.View>
      </Frame>
    </Portal>
  );
}

/** A dialog, shown while it is mounted. It waits while a notification opens a screen over its own. */
export function Dialog(props: Props) {
  return use(ScreenFocusContext) && <Card {...props} />;
}

const useStyles = themedStyles(palette => ({
  wide: {paddingHorizontal: SHADOW_OFFSET},
  card: {
    ...raised(palette.foreground),
    flexShrink: 1,
    width: '100%',
    maxWidth: 344,
    backgroundColor: palette.background,
  },
  content: {gap: 12, padding: 16, paddingTop: 20},
  actions: {padding: 16, paddingTop: 0, paddingBottom: 20},
}));
