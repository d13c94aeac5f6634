import {Text, TextInput} from 'react-native';

export const fakeSystem = (phone, {foreground, back}) => ({
  appVersion: '1.0.0',
  languages: () => [phone.language],
  textSize: jest.fn().mockReturnValue({scale: 1, Text, TextInput}),
  onTextSizeChange: () => () => {},
  onForegroundChange: foreground.on,
  onBack: back.on,
  hibernatesWhenUnused: jest.fn(async () => false),
  openSettings: jest.fn(async () => {}),
});
