import {createContext, memo, use} from 'react';
import {View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {useDates, useStrings} from '../../shared/i18n';
import type {Day} from '../../shared/lib';
import {CORNER_RADIUS, BORDER_WIDTH, themedStyles} from '../../shared/theme';
import {AppPressable, AppText} from '../../shared/ui';

export interface DayMark {
  count: number;
  /** Whether any of them is still unused. */
  live: boolean;
}

interface Grid {
  today: Day;
  chosen: Day | null;
  markOf?(day: Day): DayMark;
  onChoose(day: Day): void;
}

// The library freezes its theme and memoises its days, so cells take their state from here.
export const GridContext = createContext<Grid | null>(null);

interface CellProps extends Partial<DayMark> {
  day: Day;
  isToday: boolean;
  isChosen: boolean;
  onChoose(day: Day): void;
}

const Cell = memo(function Cell({day, isToday, isChosen, count, live, onChoose}: CellProps) {
  const styles = useStyles();
  const {calendar} = useStrings();
  const spoken = useDates().format(day, 'spoken');
  return (
    <AppPressable
      role="button"
      aria-label={count ? `${spoken}, ${calendar.expiring(count)}` : spoken}
      accessibilityState={{selected: isChosen}}
      accessibilityHint={isToday ? calendar.today : undefined}
      onPress={() => onChoose(day)}
      style={({pressed}) => [styles.cell, pressed && styles.pressed]}>
      <AppText
        centered
        tone={isChosen ? 'background' : 'foreground'}
        maxFontSizeMultiplier={1.3}
        style={[styles.number, isToday && styles.today, isChosen && styles.chosen]}>
        {Number(day.slice(8))}
      </AppText>
      {Boolean(count) && <View style={[styles.dot, live && styles.liveDot]} />}
    </AppPressable>
  );
});

export function DayCell({date}: {date?: DateData}) {
  const grid = use(GridContext);
  if (!grid || !date) return null;
  const day = date.dateString;
  return (
    <Cell
      {...grid.markOf?.(day)}
      day={day}
      isToday={day === grid.today}
      isChosen={day === grid.chosen}
      onChoose={grid.onChoose}
    />
  );
}

const useStyles = themedStyles(palette => ({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    minHeight: 48,
    gap: 2,
    borderRadius: CORNER_RADIUS,
  },
  pressed: {backgroundColor: palette.field},
  number: {
    width: 36,
    paddingVertical: 4,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
  today: {borderColor: palette.foreground},
  chosen: {borderColor: palette.foreground, backgroundColor: palette.foreground},
  dot: {width: 7, height: 7, borderWidth: BORDER_WIDTH, borderColor: palette.secondary},
  liveDot: {borderColor: palette.danger, backgroundColor: palette.danger},
}));
