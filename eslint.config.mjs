import js from '@eslint/js';
import boundaries from 'eslint-plugin-boundaries';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const NATIVE_LIBRARIES = [
  '@adrianso/react-native-device-brightness',
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-ml-kit/*',
  '@sayem314/react-native-keep-awake',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-share',
  'react-native-view-shot',
  'react-native-vision-camera',
  'react-native-zip-archive',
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

// React Native's Hermes lacks these, and Node and Chromium would hide that.
const NOT_IN_HERMES = {message: 'Hermes lacks this.'};
const MISSING_GLOBALS = ['Iterator', 'structuredClone', 'TextDecoder'];
const MISSING_PROPERTIES = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Promise', property: 'withResolvers'},
  ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(property => ({
    object: 'Intl',
    property,
  })),
];
const ITERATOR_HELPER = {
  selector:
    'MemberExpression[property.name=/^(map|filter|flatMap|find|some|every|reduce|forEach|take|drop|toArray)$/] > CallExpression.object:matches([arguments.length=0][callee.property.name=/^(keys|values|entries)$/], [callee.property.name="matchAll"])',
  message: 'Hermes lacks iterator helpers. Spread it into an array first.',
};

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
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map(name => ({name, ...NOT_IN_HERMES})),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map(missing => ({...missing, ...NOT_IN_HERMES})),
      ],
      'no-restricted-syntax': ['error', ITERATOR_HELPER],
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
        ITERATOR_HELPER,
        {
          selector: `Literal[value=${COLOR_LITERAL}], TemplateElement[value.raw=${COLOR_LITERAL}]`,
          message: 'Colours live in shared/theme.',
        },
      ],
    },
  },
);
