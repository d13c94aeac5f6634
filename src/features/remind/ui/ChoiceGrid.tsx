import {StyleSheet, View} from 'react-native';
import {AppText, Chip} from '../../../shared/ui';

const MAX_COLUMNS = 6;
const GAP_PERCENT = 1;

interface Props<Option> {
  label: string;
  hidesLabel?: boolean;
  options: readonly Option[];
  chosen: Option;
  labelOf?(option: Option): string;
  onChoose(option: Option): void;
}

/** Equal chips in rows, of which one is chosen. */
export function ChoiceGrid<Option extends string>(props: Props<Option>) {
  const {label, hidesLabel, options, chosen, labelOf = String, onChoose} = props;
  const width = `${100 / Math.min(options.length, MAX_COLUMNS) - GAP_PERCENT}%` as const;
  return (
    <>
      {!hidesLabel && (
        <AppText kind="small" tone="secondary">
          {label}
        </AppText>
      )}
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => (
          <Chip
            key={option}
            width={width}
            role="radio"
            label={labelOf(option)}
            chosen={option === chosen}
            onPress={() => onChoose(option)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Reaches into the dialog's padding, so that six full-size targets fit on the smallest phone.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 4,
    marginHorizontal: -6,
    paddingVertical: 2,
  },
});
