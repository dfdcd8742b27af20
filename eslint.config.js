const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const reactNativePlugin = require('eslint-plugin-react-native');
const globals = require('globals');

const DEVICE_MODULES = [
  'expo-sqlite',
  'expo-file-system',
  'expo-image-picker',
  'expo-image-manipulator',
  'expo-haptics',
  'expo-crypto',
  '@react-native-community/datetimepicker',
];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = ['sendBeacon', 'downloadFileAsync', 'uploadAsync', 'openURL', 'prefetch'];
const NETWORK_MODULES = ['expo/fetch', 'axios', 'expo-network', 'expo-updates'];
const NETWORK_MESSAGE = 'src/ must not contain network code.';
const HERMES_MESSAGE = 'Hermes does not implement this API.';

// A layer may import only from the layers after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'services', 'domain', 'content'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((outerLayer) => `./src/${outerLayer}`),
  })),
  { target: './src/context', from: ['./src/navigation', './src/screens', './src/components'] },
  {
    target: ['./src/services', './src/domain', './src/content', './src/adapters'],
    from: ['./src/context', './src/styles', './src/components', './src/hooks'],
  },
  { target: ['./src/!(adapters)/**', './src/*.js'], from: './src/adapters' },
  { target: ['./src', './index.js'], from: ['./dev', './test', './benchmarks'] },
];

// Node built-ins, then packages, then relative paths from the most distant to the nearest.
const importOrder = {
  groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
  pathGroups: [{ pattern: './**', group: 'parent', position: 'after' }],
  distinctGroup: false,
  'newlines-between': 'always',
  alphabetize: { order: 'asc', caseInsensitive: true },
};

const restrictedSyntax = [
  { selector: "Literal[value='web']", message: 'Browser-only code belongs in dev/.' },
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]",
    message: HERMES_MESSAGE,
  },
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
    message: 'Hermes does not implement iterator helpers.',
  },
];
const colorLiteralSyntax = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Colour literals belong in src/styles/.',
};

function restrictImports(moduleNames) {
  return { 'no-restricted-imports': ['error', { patterns: [...NETWORK_MODULES, ...moduleNames] }] };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    plugins: { 'react-native': reactNativePlugin },
    rules: {
      curly: ['error', 'multi-line'],
      'max-lines': ['error', 249],
      'max-lines-per-function': ['error', 79],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': ['error', importOrder],
      'react-native/no-inline-styles': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      ...restrictImports(DEVICE_MODULES),
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: 'crypto', message: HERMES_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: HERMES_MESSAGE })),
        { object: 'StyleSheet', property: 'absoluteFillObject', message: 'Use absoluteFill.' },
      ],
      'no-restricted-syntax': ['error', ...restrictedSyntax, colorLiteralSyntax],
    },
  },
  { files: ['src/styles/**'], rules: { 'no-restricted-syntax': ['error', ...restrictedSyntax] } },
  { files: ['src/adapters/**'], rules: restrictImports([]) },
  {
    files: ['src/{services,domain,content}/**'],
    rules: restrictImports(['react', 'react-*', 'expo', 'expo-*', '@react-*/*']),
  },
  { files: ['test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['*.config.js', 'dev/**', 'benchmarks/**'], languageOptions: { globals: globals.node } },
]);
