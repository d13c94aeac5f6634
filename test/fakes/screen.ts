export const fakeScreen = (phone, schemes) => ({
  setFullBrightness: async full => void (phone.fullBrightness = full),
  setKeepAwake: awake => void (phone.keptAwake = awake),
  systemScheme: () => phone.scheme,
  onSystemSchemeChange: schemes.on,
  setThemeChoice: jest.fn(),
  setSystemBars: jest.fn(),
});
