import type {ReactNode, Ref} from 'react';
import {ScrollView, View, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStrings} from '../i18n';
import {GUTTER, themedStyles} from '../theme';
import {KeyboardAvoider} from './KeyboardAvoider';
import {AppText} from './AppText';
import {IconOnlyButton} from './IconOnlyButton';
import {layout} from './layout';

interface Props {
  title: string;
  /** Absent on the four tabs, whose bar keeps them clear of the home indicator. */
  onBack?(): void;
  tools?: ReactNode;
  /** Stays in view, above the keyboard too. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Page({title, onBack, tools, footer, children}: Props) {
  const styles = useStyles();
  const {common} = useStrings();
  const {top, bottom, left, right} = useSafeAreaInsets();
  return (
    <KeyboardAvoider style={styles.page}>
      <View
        style={[
          layout.fill,
          {marginTop: top, marginBottom: onBack ? bottom : 0, marginLeft: left, marginRight: right},
        ]}>
        <View style={styles.titleBar}>
          {onBack && (
            <View style={styles.back}>
              <IconOnlyButton icon="left" label={common.back} onPress={onBack} />
            </View>
          )}
          <View style={styles.titleAndTools}>
            <AppText kind="title" role="heading" numberOfLines={1} style={styles.title}>
              {title}
            </AppText>
            {tools}
          </View>
        </View>
        <View style={layout.fill}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoider>
  );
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

export function SectionTitle({children, inset}: {children: string; inset?: boolean}) {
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
}

const useStyles = themedStyles(palette => ({
  page: {flex: 1, backgroundColor: palette.background},
  titleBar: {flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: GUTTER},
  // With large text, the tools move under the title rather than cut it.
  titleAndTools: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  title: {flexGrow: 1, flexShrink: 1, paddingVertical: 6},
  back: {marginLeft: -12, marginRight: 4},
  footer: {gap: 12, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 20},
  scrolled: {flexGrow: 1, paddingBottom: 20},
  padded: {gap: 12, paddingHorizontal: GUTTER},
  section: {paddingTop: 12},
  inset: {paddingHorizontal: GUTTER, paddingTop: 20, paddingBottom: 8},
}));
