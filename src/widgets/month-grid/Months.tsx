import {memo, use, type ComponentType} from 'react';
import {StyleSheet, View} from 'react-native';
import {addMonths, inSameMonth, type Day} from '../../shared/lib';
import {inertIf, ScreenFocusContext, useNextFrame} from '../../shared/ui';
import {GridContext, type Grid} from './DayCell';

export interface WeekLayout {
  /** Lays out a month's `DayCell`s. */
  Weeks: ComponentType<{month: Day}>;
}

const Month = memo(function Month({month, Weeks, ...grid}: Grid & WeekLayout & {month: Day}) {
  return (
    <GridContext value={grid}>
      <Weeks month={month} />
    </GridContext>
  );
});

/** A month takes more than a frame to draw, so its two neighbours are drawn ahead, out of sight. */
export function Months({shown, chosen, ...grid}: Grid & WeekLayout & {shown: Day}) {
  // They go while another screen shows, since all that is mounted slows each change of screen.
  const settled = useNextFrame(use(ScreenFocusContext) ? shown : null, null);
  const ahead = settled ? [-1, 0, 1].map(step => addMonths(settled, step)) : [];
  return [...new Set([shown, ...ahead])].map(month => (
    <View key={month} {...inertIf(month !== shown)} style={month !== shown && styles.hidden}>
      <Month
        {...grid}
        month={month}
        chosen={chosen && inSameMonth(chosen, month) ? chosen : null}
      />
    </View>
  ));
}

const styles = StyleSheet.create({hidden: {display: 'none'}});
