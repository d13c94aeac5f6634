import {memo, useState} from 'react';
import {Image, View} from 'react-native';
import {useDevice} from '../../../shared/device';
import {useStrings} from '../../../shared/i18n';
import {PRINT, themedStyles} from '../../../shared/theme';
import {AppText, Icon, layout} from '../../../shared/ui';
import type {Photo} from '../model/voucher';

function useSource(photo: Photo | null) {
  const {photos} = useDevice();
  const [missingName, setMissingName] = useState<string>();
  if (!photo || photo.name === missingName) return null;
  return {source: {uri: photos.uriOf(photo.name)}, onError: () => setMissingName(photo.name)};
}

interface ThumbnailProps {
  photo: Photo | null;
  width: number;
  height: number;
  corner?: number;
}

/** The top of the photo, where vouchers have their picture, and not their barcode. */
export const Thumbnail = memo(function Thumbnail({photo, width, height, corner}: ThumbnailProps) {
  const styles = useStyles();
  const source = useSource(photo);
  const frame = [styles.frame, {width, height, borderRadius: corner}];
  if (!photo || !source) {
    return (
      <View style={[frame, layout.centered]}>
        <Icon name="tickets" size={height * 0.55} tone="secondary" />
      </View>
    );
  }
  return (
    <View style={frame}>
      <Image
        {...source}
        resizeMethod="resize"
        fadeDuration={0}
        accessibilityIgnoresInvertColors
        style={[styles.paper, {width, height: Math.max(height, width / photo.aspect)}]}
      />
    </View>
  );
});

/** All of the photo, as wide as it is told to be. */
export function WholePhoto({photo, width}: {photo: Photo; width: number}) {
  const styles = useStyles();
  const {voucher} = useStrings();
  const source = useSource(photo);
  if (!source) {
    return (
      <View style={[layout.centered, layout.stack]}>
        <Icon name="brokenFile" size={42} tone="secondary" />
        <AppText kind="small" tone="secondary">
          {voucher.photoMissing}
        </AppText>
      </View>
    );
  }
  return (
    <Image
      {...source}
      aria-label={voucher.photo}
      // Android would otherwise shrink a long screenshot to 2048 px, and its barcode with it.
      resizeMethod="none"
      accessibilityIgnoresInvertColors
      style={[styles.paper, {width, height: width / photo.aspect}]}
    />
  );
}

const FRAMED_WIDTH = 272;

/** The whole photo, centred in a band. With no `height`, the band is as tall as the photo needs. */
export function FramedPhoto({photo, height}: {photo: Photo; height?: number}) {
  return (
    <View style={[useStyles().frame, layout.centered, {minHeight: height ?? 120}]}>
      <WholePhoto
        photo={photo}
        width={Math.min(FRAMED_WIDTH, (height ?? Infinity) * photo.aspect)}
      />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  frame: {overflow: 'hidden', backgroundColor: palette.field},
  paper: {backgroundColor: PRINT.white},
}));
