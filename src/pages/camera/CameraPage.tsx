import {StackActions, useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {importPictures} from '../../features/register-voucher';
import {useDevice, type ScannedBarcode, type Shutter} from '../../shared/device';
import {useStrings} from '../../shared/i18n';
import {failureOf, fireAndForget} from '../../shared/lib';
import type {RouteProps} from '../../shared/routes';
import {useAppDispatch} from '../../shared/store';
import {CORNER_RADIUS, GUTTER, BORDER_WIDTH, PRINT, themedStyles} from '../../shared/theme';
import {ActionButton, ButtonRow, LiveText, Page, EmptyState, useAsyncPress} from '../../shared/ui';

// A code last seen longer ago than this may belong to another voucher.
const SIGHTING_MS = 1500;

export function CameraPage({navigation}: RouteProps<'Camera'>) {
  const styles = useStyles();
  const {add, camera, common} = useStrings();
  const device = useDevice();
  const dispatch = useAppDispatch();
  const {Viewfinder} = device.camera;
  const focused = useIsFocused();
  const shutter = useRef<Shutter>(null);
  const [inForeground, setInForeground] = useState(true);
  const [ready, setReady] = useState(false);
  const [inSight, setInSight] = useState<ScannedBarcode[]>();
  const [failure, setFailure] = useState<string>();
  const fail = (error: unknown) => setFailure(common.cause(failureOf(error)));

  useEffect(() => device.system.onForegroundChange(setInForeground), [device]);
  useEffect(() => {
    if (!inSight) return;
    const timer = setTimeout(() => setInSight(undefined), SIGHTING_MS);
    return () => clearTimeout(timer);
  }, [inSight]);

  const [capture, capturing] = useAsyncPress(async () => {
    const image = await shutter.current?.capture().catch(fail);
    if (!image) return;
    if (!navigation.isFocused()) return fireAndForget(device.photos.release(image));
    const screen = dispatch(importPictures('camera', {images: [image], liveBarcodes: inSight}));
    navigation.dispatch(screen ? StackActions.replace(...screen) : StackActions.pop());
  });

  if (failure !== undefined) {
    const actions = [
      {label: common.retry, onPress: () => navigation.replace('Camera')},
      {label: add.manual, onPress: () => navigation.replace('Review', {})},
    ];
    return (
      <Page title={camera.title} onBack={navigation.goBack}>
        <EmptyState icon="camera" title={camera.failed} hint={failure} actions={actions} />
      </Page>
    );
  }

  const footer = (
    <>
      <LiveText kind={inSight ? 'smallStrong' : 'small'} centered>
        {inSight ? camera.barcodeFound : camera.aim}
      </LiveText>
      <ButtonRow>
        <ActionButton
          kind="primary"
          label={add.camera}
          disabled={!ready}
          busy={capturing}
          onPress={capture}
        />
      </ButtonRow>
    </>
  );
  return (
    <Page title={camera.title} onBack={navigation.goBack} footer={footer}>
      <View style={styles.frame}>
        <Viewfinder
          ref={shutter}
          active={focused && inForeground}
          onReady={() => setReady(true)}
          onBarcodes={barcodes => barcodes.length > 0 && setInSight(barcodes)}
          onError={fail}
        />
      </View>
    </Page>
  );
}

const useStyles = themedStyles(palette => ({
  frame: {
    flex: 1,
    marginHorizontal: GUTTER,
    marginBottom: 4,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.foreground,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
    backgroundColor: PRINT.black,
  },
}));
