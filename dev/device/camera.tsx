import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import type {Camera, ViewfinderProps} from '../../src/shared/device';
import {scanBarcodes, warmUp} from '../recognition';
import {pickedImageOf} from './images';
import {phone} from './phone';

const SCAN_PAUSE_MS = 300;

const openWebcam = () =>
  navigator.mediaDevices.getUserMedia({video: {facingMode: 'environment', width: 1920}});
const closeWebcam = (stream: MediaStream) => stream.getTracks().forEach(track => track.stop());

function frameOf(video: HTMLVideoElement) {
  const context = new OffscreenCanvas(video.videoWidth, video.videoHeight).getContext('2d')!;
  context.drawImage(video, 0, 0);
  return context;
}

function Viewfinder({ref, active, onReady, onBarcodes, onError}: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const report = useEffectEvent(onBarcodes);
  const fail = useEffectEvent(onError);

  useImperativeHandle(ref, () => ({
    capture: () => frameOf(video.current!).canvas.convertToBlob().then(pickedImageOf),
  }));

  useEffect(() => {
    const screen = video.current;
    if (!active || !screen) return;
    let watching = true;
    const watch = async (stream: MediaStream) => {
      screen.srcObject = stream;
      await screen.play();
      while (watching) {
        const frame = frameOf(screen).getImageData(0, 0, screen.videoWidth, screen.videoHeight);
        report(await scanBarcodes(frame));
        await new Promise(resolve => setTimeout(resolve, SCAN_PAUSE_MS));
      }
    };
    openWebcam()
      .then(stream => watch(stream).finally(() => closeWebcam(stream)))
      .catch(error => watching && fail(error));
    return () => void (watching = false);
  }, [active]);

  const fill = {position: 'absolute', width: '100%', height: '100%'} as const;
  return <video ref={video} muted playsInline aria-hidden onPlaying={onReady} style={fill} />;
}

export const camera: Camera = {
  Viewfinder,
  async requestPermission() {
    if (!phone.get().cameraAllowed) return 'denied';
    warmUp();
    const refusal: DOMException | void = await openWebcam().then(closeWebcam, error => error);
    // Having no webcam is the viewfinder's to report.
    return refusal && refusal.name !== 'NotFoundError' ? 'denied' : 'granted';
  },
};
