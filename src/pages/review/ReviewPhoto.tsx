import {useWindowDimensions, View} from 'react-native';
import {croppedAspectOf, PhotoView, type Photo} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import {useAppNavigation} from '../../shared/routes';
import {CORNER_RADIUS, raised, themedStyles} from '../../shared/theme';
import {AppPressable, Icon, Spinner} from '../../shared/ui';

const WIDTH = 216;
const TALL_SCREEN = 800;
// On most vouchers the name, code and date sit this far down, under the picture.
const DETAILS_AT = 0.66;

/** The part of the photo to check the fields against. A tap shows all of it. */
function Excerpt({photo, room}: {photo: Photo; room: number}) {
  const styles = useStyles();
  const {voucher} = useStrings();
  const navigation = useAppNavigation();

  const height = WIDTH / croppedAspectOf(photo);
  const spare = room - height;
  const top = spare > 0 ? spare / 2 : Math.max(spare, room / 2 - height * DETAILS_AT);
  return (
    <AppPressable
      role="button"
      aria-label={voucher.viewPhoto}
      onPress={() => navigation.navigate('Photo', {photo})}
      style={({pressed}) => [styles.excerpt, {height: room}, pressed && styles.pressed]}>
      <View style={{top}}>
        <PhotoView photo={photo} width={WIDTH} />
      </View>
      <View style={styles.zoom}>
        <Icon name="zoomIn" size={21} />
      </View>
    </AppPressable>
  );
}

export function ReviewPhoto({photo, reading}: {photo: Photo | undefined; reading: boolean}) {
  const styles = useStyles();
  const {review} = useStrings();
  const height = useWindowDimensions().height < TALL_SCREEN ? 168 : 224;
  // The spinner lies over the photo, so that the fields don't jump when it goes.
  return (
    <View style={[styles.window, {height}]}>
      {photo && <Excerpt photo={photo} room={height} />}
      {reading && (
        <View style={styles.spinner}>
          <Spinner label={review.reading} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  window: {
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
    backgroundColor: palette.field,
  },
  excerpt: {alignItems: 'center'},
  pressed: {backgroundColor: palette.tag},
  spinner: {
    ...raised(palette.foreground),
    position: 'absolute',
    alignSelf: 'center',
    padding: 12,
    pointerEvents: 'none',
    backgroundColor: palette.background,
  },
  zoom: {position: 'absolute', right: 6, bottom: 6},
}));
