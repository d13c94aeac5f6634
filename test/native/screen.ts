export const createScreenModules = settings => ({
  RNDeviceBrightness: {
    getBrightnessLevel: jest.fn(async () => settings.brightness),
    setBrightnessLevel: (level: number) => void (settings.brightness = level),
  },
});
