import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {FramedPhoto, type Photo} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import {useAppNavigation} from '../../shared/routes';
import {CORNER_RADIUS} from '../../shared/theme';
import {AppPressable} from '../../shared/ui';

interface Props {
  photo: Photo;
  /** The photo stands in for a barcode that the app can't draw. */
  large?: boolean;
}

export const PhotoButton = memo(function PhotoButton({photo, large}: Props) {
  const {voucher} = useStrings();
  const navigation = useAppNavigation();
  const open = () => navigation.navigate('Photo', {photo, atTill: true});
  return (
    <GestureDetector gesture={Gesture.Pinch().runOnJS(true).onStart(open)} touchAction="pan-y">
      <View collapsable={false}>
        <AppPressable
          role="button"
          aria-label={voucher.viewPhoto}
          onPress={open}
          style={({pressed}) => [styles.photo, pressed && styles.pressed]}>
          <FramedPhoto photo={photo} height={large ? undefined : 200} />
        </AppPressable>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  photo: {borderRadius: CORNER_RADIUS, overflow: 'hidden'},
  pressed: {transform: [{scale: 0.98}]},
});
