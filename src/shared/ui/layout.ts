import {StyleSheet} from 'react-native';
import {GUTTER} from '../theme';

export const layout = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  centered: {alignItems: 'center', justifyContent: 'center'},
  gutters: {paddingHorizontal: GUTTER},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  /** A row's texts in one view. They share a line where they fit, unless they are a `wholeLine`. */
  lines: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12},
  wholeLine: {width: '100%'},
  listEnd: {paddingBottom: 20},
  stack: {gap: 12},
});
