import {StyleSheet, View} from 'react-native';
import {settingsChanged, type Settings} from '../../entities/settings';
import {useStrings} from '../../shared/i18n';
import {Chip, IconOnlyButton, useCommit} from '../../shared/ui';

interface Props extends Pick<Settings, 'sortOrder'> {
  /** Absent while there is nothing to select. */
  onSelect?(): void;
}

export function ListTools({sortOrder, onSelect}: Props) {
  const {list} = useStrings();
  const commit = useCommit();
  const toggleSort = () =>
    commit(settingsChanged({sortOrder: sortOrder === 'expiry' ? 'brand' : 'expiry'}));
  return (
    <View style={styles.tools}>
      {onSelect && <IconOnlyButton icon="select" label={list.select} onPress={onSelect} />}
      <Chip icon="sort" label={list.sort[sortOrder]} hint={list.sortHint} onPress={toggleSort} />
    </View>
  );
}

const styles = StyleSheet.create({tools: {flexDirection: 'row'}});
