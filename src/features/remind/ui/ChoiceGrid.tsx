import {StyleSheet, View} from 'react-native';
import {AppText, Chip} from '../../../shared/ui';

const MAX_COLUMNS = 6;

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
  // Rounded down, or a row's last cell could wrap.
  const width = `${Math.floor(1000 / Math.min(options.length, MAX_COLUMNS)) / 10}%` as const;
  return (
    <>
      {!hidesLabel && (
        <AppText kind="small" tone="secondary">
          {label}
        </AppText>
      )}
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => (
          <View key={option} style={[styles.cell, {width}]}>
            <Chip
              role="radio"
              label={labelOf(option)}
              chosen={option === chosen}
              onPress={() => onChoose(option)}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Reaches into the dialog's padding, so that six full-size targets fit on the smallest phone.
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8},
  cell: {padding: 2},
});
