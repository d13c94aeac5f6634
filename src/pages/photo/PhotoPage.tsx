import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {PhotoView} from '../../entities/voucher';
import {useTillMode} from '../../features/show-at-till';
import {useStrings} from '../../shared/i18n';
import type {RouteProps} from '../../shared/routes';
import {themedStyles} from '../../shared/theme';
import {IconOnlyButton, layout, Page, useMeasuredSize} from '../../shared/ui';
import {useZoom} from './useZoom';

const UNMEASURED = {width: 0, height: 0};

export function PhotoPage({route, navigation}: RouteProps<'Photo'>) {
  const {photo, atTill = false} = route.params;
  const styles = useStyles();
  const {detail} = useStrings();
  const [room = UNMEASURED, measured] = useMeasuredSize();
  const width = Math.min(room.width, room.height * photo.aspect);
  // iOS decodes an image once, at the size of its first layout. So the photo waits for the room's
  // size, is laid out with its short side as wide as the screen, and is fitted by a transform.
  const decodedWidth = room.width * Math.max(1, photo.aspect);
  const {gesture, style, zoomBy} = useZoom({width, height: width / photo.aspect}, room);
  useTillMode(atTill ? photo.name : null);

  const tools = (
    <>
      <IconOnlyButton icon="zoomOut" label={detail.zoomOut} onPress={() => zoomBy(1 / 2)} />
      <IconOnlyButton icon="zoomIn" label={detail.zoomIn} onPress={() => zoomBy(2)} />
    </>
  );
  return (
    <Page title={detail.photo} onBack={navigation.goBack} tools={tools}>
      <View {...measured} style={styles.stage}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={[layout.fill, layout.centered]}>
            <Animated.View style={style}>
              {width > 0 && (
                <PhotoView
                  key={decodedWidth}
                  photo={{...photo, crop: null}}
                  width={decodedWidth}
                  style={{transform: [{scale: width / decodedWidth}]}}
                />
              )}
            </Animated.View>
          </View>
        </GestureDetector>
      </View>
    </Page>
  );
}

const useStyles = themedStyles(palette => ({
  stage: {flex: 1, overflow: 'hidden', backgroundColor: palette.field},
}));
