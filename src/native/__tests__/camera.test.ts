import {bootPhone, PLATFORMS, startDevice, startPhone} from '../../../test/native/phone';

function openViewfinder() {
  const {createElement, createRef} = require('react');
  const {act, render} = require('@testing-library/react-native/pure');
  // The test renderer gives no view a native tag.
  jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

  const device = startDevice();
  const props = {
    ref: createRef(),
    active: true,
    onReady: jest.fn(),
    onBarcodes: jest.fn(),
    onError: jest.fn(),
  };
  const element = changes => createElement(device.camera.Viewfinder, {...props, ...changes});
  const screen = render(element({}));
  return {
    ...props,
    device,
    nativeProps: () => screen.UNSAFE_getByType('CameraView').props,
    /** Each step is a native event, or a pause in milliseconds. */
    live(...steps) {
      const error = {nativeEvent: {code: 'device/camera-already-in-use', message: 'In use'}};
      for (const step of steps) {
        const handlers = screen.UNSAFE_getByType('CameraView').props;
        act(() =>
          typeof step === 'number' ? jest.advanceTimersByTime(step) : handlers[step](error),
        );
      }
    },
    update: changes => screen.rerender(element(changes)),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(PLATFORMS)('the camera on %s', os => {
  it.each(['granted', 'denied'])('reports a permission that is %s', async answer => {
    const {device, native} = startPhone(os);
    native.CameraView.requestCameraPermission.mockResolvedValue(answer);
    expect(await device.camera.requestPermission()).toBe(answer);
  });

  it('takes a photo that can be measured upright and released', async () => {
    const {disk} = bootPhone(os);
    const {device, ref, onReady, nativeProps} = openViewfinder();
    nativeProps().onInitialized();
    expect(onReady).toHaveBeenCalledTimes(1);

    const image = await ref.current.capture();
    expect(image.uri).toMatch(/^file:\/\/\/[^:]+\.jpg$/);
    expect(await device.photos.measure(image)).toEqual({width: 3024, height: 4032});
    await device.photos.release(image);
    expect(disk.files.size).toBe(0);
  });

  it('runs only while active, and records neither place nor sound', () => {
    bootPhone(os);
    const {nativeProps, update} = openViewfinder();
    expect(nativeProps()).toMatchObject({isActive: true, photo: true});
    expect(nativeProps().enableLocation ?? nativeProps().audio).toBeUndefined();
    update({active: false});
    expect(nativeProps().isActive).toBe(false);
  });

  it('passes on the codes in view that have a value', () => {
    bootPhone(os);
    const {onBarcodes, nativeProps} = openViewfinder();
    const types = ['code-128', 'ean-13', 'upc-a', 'qr', 'pdf-417'];
    expect(nativeProps().codeScannerOptions.codeTypes).toEqual(types);

    const codes = [...types.map(type => ({type, value: '0123'})), {type: 'qr', value: null}];
    nativeProps().onCodeScanned({nativeEvent: {codes, frame: {width: 1920, height: 1080}}});
    expect(onBarcodes).toHaveBeenCalledWith(
      ['CODE128', 'EAN13', 'UPC_A', 'QR', 'PDF417'].map(format => ({format, value: '0123'})),
    );
  });

  it('tells GS1-128 from Code 128', () => {
    bootPhone(os);
    const {onBarcodes, nativeProps} = openViewfinder();
    const codes = [{type: 'code-128', value: `${os === 'android' ? ']C1' : '\x1d'}0123`}];
    nativeProps().onCodeScanned({nativeEvent: {codes, frame: {width: 1920, height: 1080}}});
    expect(onBarcodes).toHaveBeenCalledWith([{format: 'GS1_128', value: '0123'}]);
  });

  it.each([
    ['never starts', ['onError', 2000]],
    ['stops', ['onStarted', 'onStopped', 'onError', 2000]],
    ['keeps trying in vain', ['onError', 700, 'onError', 700, 'onError', 700]],
  ])('reports a camera that %s', (_how, steps) => {
    bootPhone(os);
    const {onError, live} = openViewfinder();
    live(...steps);
    expect(onError.mock.calls.map(([{message}]) => message)).toEqual(['In use']);
  });

  it.each([
    ['one frame fails', ['onStarted', 'onError']],
    ['the camera recovers', ['onStarted', 'onStopped', 'onError', 700, 'onStarted']],
  ])('stays open when %s', (_what, steps) => {
    bootPhone(os);
    const {onError, live, update} = openViewfinder();
    live(...steps, 10_000);
    update({active: false});
    live('onStopped', 10_000);
    expect(onError).not.toHaveBeenCalled();
  });

  it('reports a device with no camera, once', async () => {
    bootPhone(os).native.CameraDevices.getConstants.mockReturnValue({availableCameraDevices: []});
    const {ref, onError, update} = openViewfinder();
    update({onError: error => onError(error)});
    expect(onError).toHaveBeenCalledTimes(1);
    await expect(ref.current.capture()).rejects.toThrow('not open');
  });
});
