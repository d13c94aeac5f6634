import {createContext, memo, use} from 'react';
import {View} from 'react-native';
import {useDates, useStrings} from '../../shared/i18n';
import type {Day} from '../../shared/lib';
import {CORNER_RADIUS, BORDER_WIDTH, TOUCH_TARGET, themedStyles} from '../../shared/theme';
import {AppPressable, AppText} from '../../shared/ui';

export interface DayMark {
  count: number;
  /** Whether any of them is still unused. */
  live: boolean;
}

export interface Grid {
  today: Day;
  chosen: Day | null;
  earliest?: Day;
  markOf?(day: Day): DayMark;
  onChoose(day: Day): void;
}

// The library freezes its theme and memoises its days, so cells take their state from here.
export const GridContext = createContext<Grid | null>(null);

interface CellProps extends Partial<DayMark> {
  day: Day;
  isToday: boolean;
  isChosen: boolean;
  disabled: boolean;
  onChoose(day: Day): void;
}

const Cell = memo(function Cell(props: CellProps) {
  const {day, isToday, isChosen, disabled, count, live, onChoose} = props;
  const styles = useStyles();
  const {calendar} = useStrings();
  const spoken = useDates().format(day, 'spoken');
  return (
    <AppPressable
      role="button"
      aria-label={count ? `${spoken}, ${calendar.expiring(count)}` : spoken}
      accessibilityState={{selected: isChosen}}
      accessibilityHint={isToday ? calendar.today : undefined}
      disabled={disabled}
      onPress={() => onChoose(day)}
      style={({pressed}) => [
        styles.cell,
        pressed && styles.pressed,
        isToday && styles.today,
        isChosen && styles.chosen,
        disabled && styles.disabled,
      ]}>
      <AppText tone={isChosen ? 'background' : 'foreground'} maxFontSizeMultiplier={1.3}>
        {Number(day.slice(8))}
      </AppText>
      {Boolean(count) && (
        <View
          style={[
            styles.dot,
            live && styles.liveDot,
            isChosen && styles.chosenDot,
            isChosen && live && styles.chosenLiveDot,
          ]}
        />
      )}
    </AppPressable>
  );
});

export function DayCell({day}: {day: Day}) {
  const grid = use(GridContext);
  if (!grid) return null;
  return (
    <Cell
      {...grid.markOf?.(day)}
      day={day}
      isToday={day === grid.today}
      isChosen={day === grid.chosen}
      disabled={day < (grid.earliest ?? day)}
      onChoose={grid.onChoose}
    />
  );
}

const useStyles = themedStyles(palette => ({
  // The dot hugs its number inside the day's frame, and all spare height lies between the weeks.
  cell: {
    alignItems: 'center',
    width: TOUCH_TARGET,
    minHeight: 48,
    paddingTop: 5,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: CORNER_RADIUS,
  },
  pressed: {backgroundColor: palette.field},
  today: {borderColor: palette.foreground},
  chosen: {borderColor: palette.foreground, backgroundColor: palette.foreground},
  disabled: {opacity: 0.3},
  dot: {
    width: 7,
    height: 7,
    marginTop: -1,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.secondary,
  },
  liveDot: {borderColor: palette.danger, backgroundColor: palette.danger},
  chosenDot: {borderColor: palette.background},
  chosenLiveDot: {backgroundColor: palette.background},
}));
