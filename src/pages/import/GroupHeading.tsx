import {StyleSheet, View} from 'react-native';
import {retryItems, type Group, type ImportRow} from '../../features/register-voucher';
import {useStrings} from '../../shared/i18n';
import {useAppDispatch} from '../../shared/store';
import {GUTTER} from '../../shared/theme';
import {Chip, layout, SectionTitle} from '../../shared/ui';

export function GroupHeading({group, rows}: {group: Group; rows: ImportRow[]}) {
  const {common, importList} = useStrings();
  const dispatch = useAppDispatch();
  const retry = () => dispatch(retryItems(rows.map(({item}) => item)));
  return (
    <View style={styles.heading}>
      <View style={layout.fill}>
        <SectionTitle inset>{`${importList.groups[group]} ${rows.length}`}</SectionTitle>
      </View>
      {group === 'failed' && <Chip label={common.retry} onPress={retry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'flex-end', paddingRight: GUTTER},
});
