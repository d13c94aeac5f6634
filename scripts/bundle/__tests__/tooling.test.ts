import {toolingAmong} from '../tooling';

it('tells tooling from the app, wherever the project is checked out', () => {
  const tooling = [
    'dev/main.tsx',
    'test/native/phone.ts',
    'src/entities/voucher/__tests__/samples.ts',
    'node_modules/tesseract.js/src/index.js',
    'node_modules/@tesseract.js-data/kor/index.js',
    'node_modules/zxing-wasm/dist/es/reader/index.js',
    'node_modules/some-library/node_modules/react-native-web/dist/index.js',
  ];
  const app = [
    'index.js',
    'src/shared/device/device.ts',
    'node_modules/react-native/src/private/dev/menu.js',
  ];
  const root = '/home/dev/test/dasseo';
  expect(
    toolingAmong(
      [...app, ...tooling].map(path => `${root}/${path}`),
      root,
    ),
  ).toEqual(tooling);
});
