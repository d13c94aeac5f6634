import {memo, useState} from 'react';
import {Image, View, type ViewStyle} from 'react-native';
import {useDevice} from '../../../shared/device';
import {useStrings} from '../../../shared/i18n';
import {PRINT, themedStyles} from '../../../shared/theme';
import {AppText, Icon, layout, useNextFrame} from '../../../shared/ui';
import type {Photo} from '../model/voucher';

const UNCROPPED = {left: 0, top: 0, width: 1, height: 1};

/** Width over height, of the part of the photo where the voucher lies. */
export const croppedAspectOf = ({aspect, crop}: Photo): number =>
  crop ? (aspect * crop.width) / crop.height : aspect;

/** Sizes and shifts the whole photo, so that its crop starts at the corner and is this wide. */
function placeCrop(photo: Photo, cropWidth: number) {
  const crop = photo.crop ?? UNCROPPED;
  const width = cropWidth / crop.width;
  const height = width / photo.aspect;
  return {width, height, left: -crop.left * width, top: -crop.top * height};
}

function useSource(photo: Photo | null, onMissing?: () => void) {
  const {photos} = useDevice();
  const [missingName, setMissingName] = useState<string>();
  if (!photo || photo.name === missingName) return null;
  return {
    source: {uri: photos.uriOf(photo.name)},
    onError() {
      setMissingName(photo.name);
      onMissing?.();
    },
  };
}

interface ThumbnailProps {
  photo: Photo | null;
  width: number;
  height: number;
  corner?: number;
}

type TopProps = Omit<ThumbnailProps, 'photo'> & {photo: Photo | null | 'coming'};

/** The top of the voucher, where it has its picture, and not its barcode. */
const TopOfPhoto = memo(function TopOfPhoto({photo, width, height, corner}: TopProps) {
  const styles = useStyles();
  const source = useSource(photo === 'coming' ? null : photo);
  const frame = [styles.frame, {width, height, borderRadius: corner}];
  if (photo === 'coming') return <View style={frame} />;
  if (!photo || !source) {
    return (
      <View style={[frame, layout.centered]}>
        <Icon name="tickets" size={height * 0.55} tone="secondary" />
      </View>
    );
  }
  const covering = Math.max(width, height * croppedAspectOf(photo));
  return (
    <View style={frame}>
      <Image
        {...source}
        resizeMethod="resize"
        fadeDuration={0}
        accessibilityIgnoresInvertColors
        style={[styles.paper, placeCrop(photo, covering), {marginLeft: (width - covering) / 2}]}
      />
    </View>
  );
});

export function Thumbnail({photo, ...frame}: ThumbnailProps) {
  // A picture takes a moment to load anyway, so its row's words are drawn first.
  return (
    <TopOfPhoto {...frame} photo={useNextFrame<TopProps['photo']>(photo, photo && 'coming')} />
  );
}

interface PhotoViewProps {
  photo: Photo;
  width: number;
  /** For the picture, and not for the message that replaces a missing one. */
  style?: ViewStyle;
  onLoad?(): void;
  onMissing?(): void;
}

/** The photo's crop, or all of a photo without one. Its height follows from `croppedAspectOf`. */
export function PhotoView({photo, width, style, onLoad, onMissing}: PhotoViewProps) {
  const styles = useStyles();
  const {voucher} = useStrings();
  const source = useSource(photo, onMissing);
  if (!source) {
    return (
      <View style={[layout.centered, layout.stack]}>
        <Icon name="brokenFile" size={42} tone="secondary" />
        <AppText kind="small" tone="secondary" centered>
          {voucher.photoMissing}
        </AppText>
      </View>
    );
  }
  return (
    <View style={[styles.frame, {width, height: width / croppedAspectOf(photo)}, style]}>
      <Image
        {...source}
        // iOS speaks of an image only if it has `alt`, which the browser's Image ignores.
        alt={voucher.photo}
        aria-label={voucher.photo}
        // Android would otherwise shrink a long screenshot to 2048 px, and its barcode with it.
        resizeMethod="none"
        fadeDuration={0}
        onLoad={onLoad}
        accessibilityIgnoresInvertColors
        style={[styles.paper, placeCrop(photo, width)]}
      />
    </View>
  );
}

const FRAMED_WIDTH = 272;

/** A `PhotoView` centred in a band. With no `height`, the band is as tall as the photo needs. */
export function FramedPhoto({photo, height}: {photo: Photo; height?: number}) {
  return (
    <View style={[useStyles().frame, layout.centered, {minHeight: height ?? 120}]}>
      <PhotoView
        photo={photo}
        width={Math.min(FRAMED_WIDTH, (height ?? Infinity) * croppedAspectOf(photo))}
      />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  frame: {overflow: 'hidden', backgroundColor: palette.field},
  paper: {position: 'absolute', backgroundColor: PRINT.white},
}));
