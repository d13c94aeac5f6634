import {version} from '../../../package.json';
import {PLATFORMS, startPhone} from '../../../test/native/phone';

afterEach(() => jest.useRealTimers());

describe.each(PLATFORMS)('the system on %s', os => {
  it('follows a change of time zone and of language without a restart', () => {
    const {device, settings} = startPhone(os);
    expect([device.clock.timeZone(), device.system.languages()]).toEqual(['Asia/Seoul', ['en-US']]);
    Object.assign(settings, {timeZone: 'America/Vancouver', languages: ['ko-KR', 'en-US']});
    expect(device.clock.timeZone()).toBe('America/Vancouver');
    expect(device.system.languages()).toEqual(['ko-KR', 'en-US']);
  });

  it('knows that only Android hibernates an unused app', async () => {
    expect(await startPhone(os).device.system.hibernatesWhenUnused()).toBe(os === 'android');
  });

  it('ticks as each minute begins', () => {
    const {clock} = startPhone(os).device;
    jest.useFakeTimers({now: 45_000});
    const ticks = [];
    const stop = clock.onTick(() => ticks.push(clock.now()));
    jest.advanceTimersByTime(100_000);
    stop();
    jest.advanceTimersByTime(100_000);
    expect(ticks).toEqual([60_000, 120_000]);
  });

  it('reports leaving at the first sign of it, and only once', () => {
    const {device, ReactNative} = startPhone(os);
    const listener = jest.fn();
    device.system.onForegroundChange(listener);
    const [, changeState] = ReactNative.AppState.addEventListener.mock.lastCall;
    changeState(os === 'ios' ? 'inactive' : 'background');
    expect(listener.mock.calls).toEqual([[false]]);
    changeState('background');
    changeState('active');
    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it.each([
    ['쿠폰번호 9851 0574', '쿠폰번호 9851 0574'],
    ['', ''],
    ['null', ''],
  ])('reads a clipboard that gives %j as %j', async (given, text) => {
    const {device, native} = startPhone(os);
    native.RNCClipboard.getString.mockResolvedValue(given);
    expect(await device.clipboard.read()).toBe(text);
  });

  it('copies, ticks, opens the settings and knows its version', async () => {
    const {device, native, ReactNative} = startPhone(os);
    await device.clipboard.copy('생일 축하해 🎂');
    device.haptics.tick();
    await device.system.openSettings();
    expect(native.RNCClipboard.setString).toHaveBeenCalledWith('생일 축하해 🎂');
    expect(native.RNHapticFeedback.trigger).toHaveBeenCalledWith('impactLight', {
      enableVibrateFallback: false,
      ignoreAndroidSystemSettings: false,
    });
    expect(ReactNative.Linking.openSettings).toHaveBeenCalled();
    expect(device.system.appVersion).toBe(version);
  });
});

it("gives Android's Back to the newest listener, and to the system when none is left", () => {
  const {device, native, emit} = startPhone('android');
  const closed = [];
  native.DeviceEventManager.invokeDefaultBackPressHandler.mockImplementation(() =>
    closed.push('app'),
  );
  for (const layer of ['sheet', 'dialog']) {
    const stop = device.system.onBack(() => {
      closed.push(layer);
      stop();
    });
  }
  for (let presses = 0; presses < 3; presses++) emit('hardwareBackPress');
  expect(closed).toEqual(['dialog', 'sheet', 'app']);
});
