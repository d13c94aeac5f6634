export function createScreenModules(settings) {
  settings.keptAwake = false;
  return {
    RNDeviceBrightness: {
      getBrightnessLevel: jest.fn(async () => settings.brightness),
      setBrightnessLevel: jest.fn((level: number) => void (settings.brightness = level)),
    },
    ReactNativeKCKeepAwake: {
      activate: () => void (settings.keptAwake = true),
      deactivate: () => void (settings.keptAwake = false),
    },
  };
}
