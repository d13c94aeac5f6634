import {memo, type ReactNode, type Ref} from 'react';
import {ScrollView, View, type ScrollViewProps} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, themedStyles} from '../theme';
import {KeyboardAvoider} from './KeyboardAvoider';
import {BUTTON_HEIGHT} from './ActionButton';
import {AppText} from './AppText';
import {memoExceptChildren} from './memoExcept';
import {TITLE_BAR_HEIGHT, TitleBar} from './TitleBar';

const FOOTER_PADDING = {paddingTop: 8, paddingBottom: 20};

interface Props {
  title: string;
  /** Absent on the four tabs, whose bar keeps them clear of the home indicator. */
  onBack?(): void;
  tools?: ReactNode;
  /** Stays in view, above the keyboard too. */
  footer?: ReactNode;
  /** For a page with a text field. Following the keyboard makes any other slower to open. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

export const Page = memoExceptChildren(function Page(props: Props) {
  const {title, onBack, tools, footer, avoidsKeyboard, children} = props;
  const styles = useStyles();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const safeArea = {
    paddingTop: top,
    paddingBottom: onBack ? bottom : 0,
    paddingLeft: left,
    paddingRight: right,
  };
  const page = (
    <View style={[styles.page, safeArea]}>
      <TitleBar title={title} onBack={onBack} tools={tools} />
      {children}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
  return avoidsKeyboard ? <KeyboardAvoider style={styles.page}>{page}</KeyboardAvoider> : page;
});

/** What a page leaves for its children above one row of buttons, with text at its normal size. */
export function useUsualPageRoom() {
  const {width, height} = useSafeAreaFrame();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const footer = FOOTER_PADDING.paddingTop + BUTTON_HEIGHT + FOOTER_PADDING.paddingBottom;
  return {width: width - left - right, height: height - top - TITLE_BAR_HEIGHT - footer - bottom};
}

interface PageScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** For content with rows, which reach the screen's edges. */
  bleed?: boolean;
}

export const PageScrollView = memoExceptChildren(function PageScrollView(
  props: PageScrollViewProps,
) {
  const {bleed, contentContainerStyle, ...rest} = props;
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrolled, !bleed && styles.padded, contentContainerStyle]}
      {...rest}
    />
  );
});

export const SectionTitle = memo(function SectionTitle(props: {children: string; inset?: boolean}) {
  const {children, inset} = props;
  const styles = useStyles();
  return (
    <AppText
      kind="section"
      role="heading"
      aria-level={2}
      style={[styles.section, inset && styles.inset]}>
      {children}
    </AppText>
  );
});

const useStyles = themedStyles(palette => ({
  page: {flex: 1, backgroundColor: palette.background},
  footer: {gap: 12, paddingHorizontal: GUTTER, ...FOOTER_PADDING},
  scrolled: {flexGrow: 1, paddingBottom: 20},
  padded: {gap: 12, paddingHorizontal: GUTTER},
  section: {paddingTop: 12},
  inset: {paddingHorizontal: GUTTER, paddingTop: 20, paddingBottom: 8},
}));
