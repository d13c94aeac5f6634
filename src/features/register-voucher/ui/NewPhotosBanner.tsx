import {StyleSheet, View} from 'react-native';
import {selectFindCount} from '../../../entities/library-memory';
import {canReadLibrary} from '../../../shared/device';
import {useStrings} from '../../../shared/i18n';
import {useAppSelector, type RootState} from '../../../shared/store';
import {GUTTER} from '../../../shared/theme';
import {AppText, Icon, layout, Ticket} from '../../../shared/ui';
import {selectLibraryAccess, selectSearch} from '../library/slice';
import {useLibrarySearch} from '../sources/useLibrarySearch';

function selectIsSearchingAll(state: RootState) {
  const search = selectSearch(state);
  return search?.status === 'looking' && search.scope === 'all';
}

/** On Home: the vouchers that wait among the photos, or the way back to a search that goes on. */
export function NewPhotosBanner() {
  const {library} = useStrings();
  const count = useAppSelector(selectFindCount);
  const searching = useAppSelector(selectIsSearchingAll);
  const canRead = useAppSelector(state => canReadLibrary(selectLibraryAccess(state)));
  const search = useLibrarySearch();
  if (!canRead || (count === 0 && !searching)) return null;

  const label = count > 0 ? library.newVouchers(count) : library.looking;
  return (
    <Ticket
      action={{label, onPress: () => search(searching ? 'all' : 'new')}}
      style={styles.banner}>
      <View style={[layout.row, styles.face]}>
        <Icon name="findPhotos" size={32} />
        <AppText kind="strong" style={layout.fill}>
          {label}
        </AppText>
        <Icon name="right" />
      </View>
    </Ticket>
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: GUTTER, marginTop: 4, marginBottom: 12},
  face: {padding: 12},
});
