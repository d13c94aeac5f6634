export const fakeSystem = (phone, {foreground, back}) => ({
  appVersion: '1.0.0',
  languages: () => [phone.language],
  onForegroundChange: foreground.on,
  onBack: back.on,
  hibernatesWhenUnused: jest.fn(async () => false),
  openSettings: jest.fn(async () => {}),
});
