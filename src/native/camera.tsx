import {useEffect, useEffectEvent, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera as CameraView,
  useCameraDevice,
  useCodeScanner,
  type Code,
  type CodeType,
} from 'react-native-vision-camera';
import type {Camera, ScannedBarcode, ScannedFormat, ViewfinderProps} from '../shared/device';
import {tellGs1Apart} from './barcodes';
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
  codes.flatMap(({type, value}) =>
    value ? [tellGs1Apart({value, format: FORMATS[type] ?? 'UNKNOWN'})] : [],
  );

const RECOVERY_MS = 2000;

/**
 * The library also reports one failed frame, and errors that it recovers from. These handlers pass
 * an error on only when the preview stays down after it.
 */
function useLastingErrors(active: boolean, onLastingError: (error: Error) => void) {
  const [running, setRunning] = useState(false);
  const [error, setError] = useState<Error>();
  const report = useEffectEvent(() => error && onLastingError(error));
  const down = active && !running && error !== undefined;
  useEffect(() => {
    if (!down) return;
    const timer = setTimeout(() => report(), RECOVERY_MS);
    return () => clearTimeout(timer);
  }, [down]);

  return {
    onError: setError,
    onStopped: () => setRunning(false),
    onStarted() {
      setRunning(true);
      setError(undefined);
    },
  };
}

function Viewfinder({ref, active, onReady, onBarcodes, onError}: ViewfinderProps) {
  const view = useRef<CameraView>(null);
  const device = useCameraDevice('back');
  const errorHandlers = useLastingErrors(active, onError);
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
      {...errorHandlers}
    />
  );
}

export const camera: Camera = {
  requestPermission: () => CameraView.requestCameraPermission(),
  Viewfinder,
};
