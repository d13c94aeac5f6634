import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStrings} from '../i18n';
import {GUTTER} from '../theme';
import {AppText} from './AppText';
import {IconOnlyButton} from './IconOnlyButton';

export const TITLE_BAR_HEIGHT = 56;

interface Props {
  title: string;
  onBack?(): void;
  tools?: ReactNode;
}

export const TitleBar = memo(function TitleBar({title, onBack, tools}: Props) {
  const {common} = useStrings();
  return (
    <View style={[styles.titleBar, onBack && styles.withBack]}>
      {onBack && <IconOnlyButton icon="left" label={common.back} onPress={onBack} />}
      <View style={styles.titleAndTools}>
        <AppText kind="title" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {tools}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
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
});
