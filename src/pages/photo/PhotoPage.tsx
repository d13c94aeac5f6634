import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {WholePhoto} from '../../entities/voucher';
import {useFullBrightness} from '../../features/show-at-till';
import {useStrings} from '../../shared/i18n';
import type {RouteProps} from '../../shared/routes';
import {themedStyles} from '../../shared/theme';
import {IconOnlyButton, layout, Page, useMeasuredSize} from '../../shared/ui';
import {useZoom} from './useZoom';

const UNMEASURED = {width: 1, height: 1};

export function PhotoPage({route, navigation}: RouteProps<'Photo'>) {
  const {photo, atTill = false} = route.params;
  const styles = useStyles();
  const {detail} = useStrings();
  const [room = UNMEASURED, measured] = useMeasuredSize();
  const width = Math.min(room.width, room.height * photo.aspect);
  const {gesture, style, zoomBy} = useZoom({width, height: width / photo.aspect}, room);
  useFullBrightness(atTill);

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
              <WholePhoto photo={photo} width={width} />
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
