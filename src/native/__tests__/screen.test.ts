import {PLATFORMS, startPhone} from '../../../test/native/phone';

describe.each(PLATFORMS)('the screen on %s', os => {
  it("goes to full brightness and back to the user's level", async () => {
    const {device, settings} = startPhone(os);
    const usersLevel = settings.brightness;
    await device.screen.setFullBrightness(true);
    expect(settings.brightness).toBe(1);
    await device.screen.setFullBrightness(false);
    expect(settings.brightness).toBe(usersLevel);
  });

  it("ends at the user's level when calls overlap and repeat", async () => {
    const {device, settings} = startPhone(os);
    const usersLevel = settings.brightness;
    const calls = [false, true, true, false, true, false, false];
    await Promise.all(calls.map(full => device.screen.setFullBrightness(full)));
    expect(settings.brightness).toBe(usersLevel);
  });

  it("reports the system's scheme as it changes", () => {
    const {device, settings} = startPhone(os);
    const seen = [device.screen.systemScheme()];
    const stop = device.screen.onSystemSchemeChange(() => seen.push(device.screen.systemScheme()));
    settings.changeScheme({scheme: 'dark'});
    stop();
    settings.changeScheme({scheme: 'light'});
    expect(seen).toEqual(['light', 'dark']);
  });

  it('reports a change that an override hid, once the choice is System again', async () => {
    const {device, settings} = startPhone(os);
    device.screen.setThemeChoice('light');
    await new Promise(setImmediate);
    expect(settings.schemeOverride).toBe('light');
    settings.changeScheme({scheme: 'dark'});

    const changed = new Promise(device.screen.onSystemSchemeChange);
    device.screen.setThemeChoice('system');
    await changed;
    expect(device.screen.systemScheme()).toBe('dark');
  });
});

describe('on iOS', () => {
  it('gives back the level that the user set in between, and recovers from a failed call', async () => {
    const {device, native, settings} = startPhone('ios');
    native.RNDeviceBrightness.getBrightnessLevel.mockRejectedValueOnce(new Error('no screen'));
    await expect(device.screen.setFullBrightness(true)).rejects.toThrow('no screen');
    for (const level of [0, 0.7]) {
      settings.brightness = level;
      await device.screen.setFullBrightness(true);
      await device.screen.setFullBrightness(false);
      expect(settings.brightness).toBe(level);
    }
  });

  it('keeps the choice for the next launch, and sets the status bar against the page', () => {
    const {device, native, ReactNative} = startPhone('ios');
    device.screen.setThemeChoice('dark');
    device.screen.setSystemBars('dark');
    device.screen.setSystemBars('light');
    expect(native.SettingsManager.setValues).toHaveBeenCalledWith({themeChoice: 'dark'});
    const styles = ReactNative.NativeModules.StatusBarManager.setStyle.mock.calls;
    expect(styles.map(([style]) => style)).toEqual(['light-content', 'dark-content']);
  });
});

describe('on Android', () => {
  it('keeps the choice for the next launch, and sets both bars against the page', () => {
    const {device, native} = startPhone('android');
    device.screen.setThemeChoice('dark');
    device.screen.setSystemBars('dark');
    device.screen.setSystemBars('light');
    expect(native.WindowThemeAndroid.rememberChoice).toHaveBeenCalledWith('dark');
    expect(native.WindowThemeAndroid.setSystemBars.mock.calls).toEqual([[true], [false]]);
  });
});
