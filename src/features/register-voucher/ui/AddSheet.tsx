import {StyleSheet, View} from 'react-native';
import {LIMITS, selectIsFull} from '../../../entities/voucher';
import {useDevice} from '../../../shared/device';
import {useStrings} from '../../../shared/i18n';
import {fireAndForget} from '../../../shared/lib';
import {useAppSelector} from '../../../shared/store';
import {
  Chip,
  AppText,
  ListRow,
  Icon,
  layout,
  Notice,
  Sheet,
  type Action,
  type IconName,
} from '../../../shared/ui';
import {MAX_PHOTOS_AT_ONCE, useAddSources} from '../model/useAddSources';

function Source({icon, hint, ...action}: Action & {icon: IconName; hint?: string}) {
  return (
    <ListRow {...action} accessibilityHint={hint}>
      <View style={[layout.centered, styles.icon]}>
        <Icon name={icon} size={32} />
      </View>
      <View style={layout.fill}>
        <AppText kind="strong">{action.label}</AppText>
        {hint !== undefined && (
          <AppText kind="small" tone="secondary">
            {hint}
          </AppText>
        )}
      </View>
    </ListRow>
  );
}

export function AddSheet({onClose}: {onClose(): void}) {
  const {add, common} = useStrings();
  const {system} = useDevice();
  const full = useAppSelector(selectIsFull);
  const sources = useAddSources(onClose);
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
          <Source
            icon="gallery"
            label={add.gallery}
            hint={add.galleryHint(MAX_PHOTOS_AT_ONCE)}
            onPress={sources.choosePhotos}
          />
          <Source icon="camera" label={add.camera} onPress={sources.takePhoto} />
          <Source icon="keyboard" label={add.manual} onPress={sources.enterManually} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  icon: {width: 44, height: 44},
  obstacle: {paddingBottom: 8},
});
