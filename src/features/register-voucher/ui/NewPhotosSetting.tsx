import {selectSettings, settingsChanged} from '../../../entities/settings';
import {canReadLibrary, useDevice} from '../../../shared/device';
import {useStrings} from '../../../shared/i18n';
import {fireAndForget} from '../../../shared/lib';
import {useAppDispatch, useAppSelector} from '../../../shared/store';
import {
  AppText,
  Chip,
  layout,
  Notice,
  SectionTitle,
  ToggleRow,
  useAsyncPress,
  useCommit,
} from '../../../shared/ui';
import {lookOnOpening, observeAccess} from '../library/search';
import {searchStopped, selectLibraryAccess} from '../library/slice';

/** A section of Settings, left out in a build that can't ask for the library. */
export function NewPhotosSetting() {
  const {common, library} = useStrings();
  const {photoLibrary, system} = useDevice();
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const wanted = useAppSelector(state => selectSettings(state).findNewPhotos);
  const access = useAppSelector(selectLibraryAccess);

  const [change, asking] = useAsyncPress(async (findNewPhotos: boolean) => {
    if (!(await commit(settingsChanged({findNewPhotos})))) return;
    if (!findNewPhotos) return dispatch(searchStopped());
    await dispatch(observeAccess(photoLibrary.requestAccess()));
    fireAndForget(dispatch(lookOnOpening()));
  });

  if (access === 'unavailable') return null;
  return (
    <>
      <SectionTitle inset>{library.section}</SectionTitle>
      <ToggleRow label={library.setting} on={wanted} onPress={() => change(!wanted)} />
      {wanted && !asking && !canReadLibrary(access) ? (
        <Notice inset title={library.denied} text={library.why}>
          <Chip label={common.openSettings} onPress={() => fireAndForget(system.openSettings())} />
        </Notice>
      ) : (
        <AppText kind="small" tone="secondary" style={layout.gutters}>
          {library.settingHint}
        </AppText>
      )}
    </>
  );
}
