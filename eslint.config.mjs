import js from '@eslint/js';
import boundaries from 'eslint-plugin-boundaries';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const NATIVE_LIBRARIES = [
  '@adrianso/react-native-device-brightness',
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-ml-kit/*',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-share',
  'react-native-vision-camera',
];
const DEVICE_APIS = [
  'Alert',
  'Appearance',
  'AppState',
  'BackHandler',
  'Linking',
  'NativeModules',
  'PermissionsAndroid',
  'Share',
  'StatusBar',
  'useColorScheme',
];
const TOOLING = {
  regex: '^(\\.\\./)+(dev|test|e2e|bench|scripts)(/|$)',
  message: 'The app ships without its tooling.',
};
const THROUGH_DEVICE = 'Reach the phone through shared/device; its adapter goes in src/native.';
const COLOR_LITERAL = '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black|red|gr[ae]y)$)/i';

const slice = type => ({type, pattern: `src/${type}/*`, capture: ['slice']});
const LAYERS = ['app', 'pages', 'widgets', 'features', 'entities', 'shared'];
const downward = LAYERS.slice(0, -1).map((from, index) => ({from, allow: LAYERS.slice(index + 1)}));

export default defineConfig(
  globalIgnores(['android/', 'ios/', 'build/', 'coverage/', 'test-results/', 'vendor/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: 'error',
      'id-denylist': ['error', 'at'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
    },
  },
  {files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended]},
  {files: ['**/*.js'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {
    files: ['**/__tests__/**', 'test/**', 'e2e/**'],
    languageOptions: {globals: globals.jest},
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    plugins: {boundaries},
    languageOptions: {parserOptions: {projectService: true}},
    settings: {
      'import/resolver': {typescript: true},
      'boundaries/dependency-nodes': ['import', 'export', 'dynamic-import'],
      'boundaries/elements': [
        {type: 'app', pattern: 'src/app'},
        {type: 'native', pattern: 'src/native'},
        ...LAYERS.slice(1).map(slice),
      ],
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'boundaries/no-unknown-files': 'error',
      'boundaries/element-types': [
        'error',
        {
          default: 'disallow',
          rules: [
            ...downward,
            {from: 'entities', allow: [['entities', {slice: '(voucher|settings)'}]]},
            // The stored format gathers the other entities' schemas, and none of them uses it.
            {from: [['entities', {slice: 'stored-data'}]], allow: ['entities']},
            {from: ['shared', 'native'], allow: ['shared']},
          ],
        },
      ],
      'boundaries/entry-point': [
        'error',
        {default: 'disallow', rules: [{target: LAYERS, allow: 'index.ts'}]},
      ],
      'no-restricted-imports': ['error', {patterns: [TOOLING]}],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'src/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{name: 'react-native', importNames: DEVICE_APIS, message: THROUGH_DEVICE}],
          patterns: [TOOLING, {group: NATIVE_LIBRARIES, message: THROUGH_DEVICE}],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'src/shared/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_LITERAL}], TemplateElement[value.raw=${COLOR_LITERAL}]`,
          message: 'Colours live in shared/theme.',
        },
      ],
    },
  },
);
