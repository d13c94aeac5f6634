import {StyleSheet, View} from 'react-native';
import {LIMITS, selectIsFull} from '../../../entities/voucher';
import {useDevice} from '../../../shared/device';
import {useStrings} from '../../../shared/i18n';
import {inBackground} from '../../../shared/lib';
import {useAppSelector} from '../../../shared/store';
import {
  Chip,
  AppText,
  FlatRow,
  Glyph,
  layout,
  Notice,
  Sheet,
  type Action,
  type GlyphName,
} from '../../../shared/ui';
import {MAX_PHOTOS_AT_ONCE, useSources} from '../model/useSources';

function Source({glyph, hint, ...action}: Action & {glyph: GlyphName; hint?: string}) {
  return (
    <FlatRow {...action} accessibilityHint={hint}>
      <View style={[layout.centered, styles.glyph]}>
        <Glyph name={glyph} size={32} />
      </View>
      <View style={layout.fill}>
        <AppText kind="strong">{action.label}</AppText>
        {hint !== undefined && (
          <AppText kind="small" tone="secondary">
            {hint}
          </AppText>
        )}
      </View>
    </FlatRow>
  );
}

export function AddSheet({onClose}: {onClose(): void}) {
  const {add, common} = useStrings();
  const {system} = useDevice();
  const full = useAppSelector(selectIsFull);
  const sources = useSources(onClose);
  const obstacle = full ? {text: add.full(LIMITS.vouchers)} : sources.obstacle;

  return (
    <Sheet title={add.title} onDismiss={onClose}>
      {obstacle && (
        <View style={[layout.gutters, styles.obstacle]}>
          <Notice problem text={obstacle.text}>
            {obstacle.denied && (
              <Chip
                label={common.openSettings}
                onPress={() => inBackground(system.openSettings())}
              />
            )}
          </Notice>
        </View>
      )}
      {!full && (
        <>
          <Source
            glyph="gallery"
            label={add.gallery}
            hint={add.galleryHint(MAX_PHOTOS_AT_ONCE)}
            onPress={sources.choosePhotos}
          />
          <Source glyph="camera" label={add.camera} onPress={sources.takePhoto} />
          <Source glyph="keyboard" label={add.manual} onPress={sources.enterManually} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  glyph: {width: 44, height: 44},
  obstacle: {paddingBottom: 8},
});
