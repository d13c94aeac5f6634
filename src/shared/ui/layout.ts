import {StyleSheet} from 'react-native';
import {GUTTER} from '../theme';

export const layout = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  centered: {alignItems: 'center', justifyContent: 'center'},
  gutters: {paddingHorizontal: GUTTER},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  stack: {gap: 12},
});
