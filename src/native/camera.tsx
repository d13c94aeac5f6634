import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera as CameraView,
  useCameraDevice,
  useCodeScanner,
  type Code,
  type CodeType,
} from 'react-native-vision-camera';
import type {Camera, ScannedBarcode, ScannedFormat, ViewfinderProps} from '../shared/device';
import {fileUri} from './files';

const FORMATS: Partial<Record<Code['type'], ScannedFormat>> = {
  'code-128': 'CODE128',
  'ean-13': 'EAN13',
  // Android reports an EAN-13 that starts with 0 as UPC-A.
  'upc-a': 'UPC_A',
  qr: 'QR',
  'pdf-417': 'PDF417',
};

const toBarcodes = (codes: Code[]): ScannedBarcode[] =>
  codes.flatMap(({type, value}) => (value ? [{value, format: FORMATS[type] ?? 'UNKNOWN'}] : []));

function Viewfinder({ref, active, onReady, onBarcodes, onError}: ViewfinderProps) {
  const view = useRef<CameraView>(null);
  const device = useCameraDevice('back');
  const codeScanner = useCodeScanner({
    codeTypes: Object.keys(FORMATS) as CodeType[],
    onCodeScanned: codes => onBarcodes(toBarcodes(codes)),
  });

  const reportNoCamera = useEffectEvent(() => onError(new Error('This device has no camera')));
  useEffect(() => {
    if (!device) reportNoCamera();
  }, [device]);

  useImperativeHandle(ref, () => ({
    async capture() {
      if (!view.current) throw new Error('The camera is not open');
      const {path} = await view.current.takePhoto();
      return {uri: fileUri(path)};
    },
  }));

  if (!device) return null;
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={active}
      photo
      // Held flat over a voucher, the phone can't tell which way is up.
      outputOrientation="preview"
      // A SurfaceView ignores its parent's rounded corners and transitions.
      androidPreviewViewType="texture-view"
      codeScanner={codeScanner}
      onInitialized={onReady}
      onError={onError}
    />
  );
}

export const camera: Camera = {
  requestPermission: () => CameraView.requestCameraPermission(),
  Viewfinder,
};
