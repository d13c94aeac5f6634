import {memo, type ReactNode, type Ref} from 'react';
import {ScrollView, View, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStrings} from '../i18n';
import {GUTTER, themedStyles} from '../theme';
import {KeyboardAvoider} from './KeyboardAvoider';
import {AppText} from './AppText';
import {IconOnlyButton} from './IconOnlyButton';

export const TITLE_BAR_HEIGHT = 56;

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

export function Page({title, onBack, tools, footer, avoidsKeyboard, children}: Props) {
  const styles = useStyles();
  const {common} = useStrings();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const safeArea = {
    paddingTop: top,
    paddingBottom: onBack ? bottom : 0,
    paddingLeft: left,
    paddingRight: right,
  };
  const page = (
    <View style={[styles.page, safeArea]}>
      <View style={[styles.titleBar, onBack && styles.withBack]}>
        {onBack && <IconOnlyButton icon="left" label={common.back} onPress={onBack} />}
        <View style={styles.titleAndTools}>
          <AppText kind="title" role="heading" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {tools}
        </View>
      </View>
      {children}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
  return avoidsKeyboard ? <KeyboardAvoider style={styles.page}>{page}</KeyboardAvoider> : page;
}

interface PageScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** For content with rows, which reach the screen's edges. */
  bleed?: boolean;
}

export function PageScrollView({bleed, contentContainerStyle, ...rest}: PageScrollViewProps) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrolled, !bleed && styles.padded, contentContainerStyle]}
      {...rest}
    />
  );
}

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
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TITLE_BAR_HEIGHT,
    paddingHorizontal: GUTTER,
  },
  // With large text, the tools move under the title rather than cut it.
  titleAndTools: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  title: {flexGrow: 1, flexShrink: 1, paddingVertical: 6},
  withBack: {gap: 4, paddingLeft: GUTTER - 12},
  footer: {gap: 12, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 20},
  scrolled: {flexGrow: 1, paddingBottom: 20},
  padded: {gap: 12, paddingHorizontal: GUTTER},
  section: {paddingTop: 12},
  inset: {paddingHorizontal: GUTTER, paddingTop: 20, paddingBottom: 8},
}));
