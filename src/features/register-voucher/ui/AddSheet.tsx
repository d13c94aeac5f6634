import {StyleSheet, View} from 'react-native';
import {LIMITS, selectIsFull} from '../../../entities/voucher';
import {MAX_PHOTOS_AT_ONCE, useDevice} from '../../../shared/device';
import {useStrings} from '../../../shared/i18n';
import {fireAndForget} from '../../../shared/lib';
import {useAppSelector} from '../../../shared/store';
import {Chip, layout, MenuRow, Notice, Sheet} from '../../../shared/ui';
import {useAddSources} from '../sources/useAddSources';
import {useFindInPhotos} from '../sources/useLibrarySearch';

export function AddSheet({onClose}: {onClose(): void}) {
  const {add, common, library} = useStrings();
  const {system} = useDevice();
  const full = useAppSelector(selectIsFull);
  const sources = useAddSources(onClose);
  const findInPhotos = useFindInPhotos();
  const obstacle = full ? {text: add.full(LIMITS.vouchers)} : sources.obstacle;

  return (
    <Sheet title={add.title} onDismiss={onClose}>
      {obstacle && (
        <View style={[layout.gutters, styles.obstacle]}>
          <Notice problem text={obstacle.text}>
            {obstacle.denied && (
              <Chip
                label={common.openSettings}
                onPress={() => fireAndForget(system.openSettings())}
              />
            )}
          </Notice>
        </View>
      )}
      {!full && (
        <>
          <MenuRow
            icon="gallery"
            label={add.gallery}
            hint={add.galleryHint(MAX_PHOTOS_AT_ONCE)}
            onPress={sources.choosePhotos}
          />
          {findInPhotos && (
            <MenuRow
              icon="findPhotos"
              label={findInPhotos.label}
              hint={library.findHint}
              onPress={() => {
                onClose();
                findInPhotos.onPress();
              }}
            />
          )}
          <MenuRow icon="camera" label={add.camera} onPress={sources.takePhoto} />
          <MenuRow icon="clipboard" label={add.paste} onPress={sources.pasteText} />
          <MenuRow icon="keyboard" label={add.manual} onPress={sources.enterManually} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  obstacle: {paddingBottom: 8},
});
