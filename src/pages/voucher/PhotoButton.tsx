import {Pressable, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {FramedPhoto, type Photo} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import {useRoutes} from '../../shared/routes';
import {CORNER} from '../../shared/theme';

interface Props {
  photo: Photo;
  /** The photo stands in for a barcode that the app can't draw. */
  large?: boolean;
}

export function PhotoButton({photo, large}: Props) {
  const {voucher} = useStrings();
  const routes = useRoutes();
  const open = () => routes.navigate('Photo', {photo, atTill: true});
  return (
    <GestureDetector gesture={Gesture.Pinch().runOnJS(true).onStart(open)} touchAction="pan-y">
      <View collapsable={false}>
        <Pressable
          role="button"
          aria-label={voucher.viewPhoto}
          onPress={open}
          style={({pressed}) => [styles.photo, pressed && styles.pressed]}>
          <FramedPhoto photo={photo} height={large ? undefined : 200} />
        </Pressable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  photo: {borderRadius: CORNER, overflow: 'hidden'},
  pressed: {transform: [{scale: 0.98}]},
});
