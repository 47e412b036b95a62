/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  core: [],
  theme: [],
  locales: [],
  api: ['core'],
  storage: ['core'],
  device: ['core'],
  redux: ['core'],
  sync: ['core', 'redux'],
  controllers: ['core', 'redux', 'sync'],
  hooks: ['core', 'redux', 'controllers', 'theme', 'locales'],
  components: ['core', 'hooks', 'theme', 'locales'],
  screens: [
    'core',
    'redux',
    'controllers',
    'hooks',
    'components',
    'theme',
    'locales',
  ],
  navigation: [
    'core',
    'redux',
    'controllers',
    'hooks',
    'components',
    'screens',
    'theme',
    'locales',
  ],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowed].map(directory => `./${directory}`),
}));

const boundaryZones = [
  {
    target: ['./index.js', './src', './admin', './functions'],
    from: ['./dev', './test', './bench'],
  },
  {
    target: ['./src/App.js', './src/registerApp.js', './src/createRuntime.js'],
    from: ['./src/api', './src/storage', './src/device'],
  },
  { target: './admin', from: './src', except: ['./core'] },
  { target: './functions', from: ['./src', './admin'] },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  parserOptions: { ecmaVersion: 2022 },
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/'],
  rules: {
    'import/extensions': ['error', 'ignorePackages'],
    'import/no-restricted-paths': [
      'error',
      { zones: [...layerZones, ...boundaryZones] },
    ],
    // Metro does no tree shaking, and the package root has 640 modules.
    'no-restricted-imports': ['error', 'lodash-es'],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      // These work in Node and in a browser, but not on Hermes in React Native 0.86.
      files: ['./index.js', 'src/**'],
      excludedFiles: ['*.test.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          'Buffer',
          'TextDecoder',
          'structuredClone',
          'URL',
          'process',
        ],
        'no-restricted-properties': [
          'error',
          ...[
            'toSorted',
            'groupBy',
            'throwIfAborted',
            'absoluteFillObject',
          ].map(property => ({ property })),
          { object: 'AbortSignal' },
          ...[
            'RelativeTimeFormat',
            'ListFormat',
            'Segmenter',
            'DisplayNames',
            'Locale',
          ].map(property => ({ object: 'Intl', property })),
        ],
      },
    },
    {
      files: ['src/{core,storage,redux,sync,controllers}/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: ['lodash-es', 'react'],
            patterns: ['react-native*', '@react-native*', 'firebase*'],
          },
        ],
      },
    },
    {
      files: ['*.cjs', '{admin,bench,dev,functions,scripts,test}/**'],
      env: { node: true },
    },
    { files: ['dev/**', 'test/browser/**'], env: { browser: true } },
    {
      files: ['*.test.js', 'test/**'],
      env: { jest: true, node: true },
      rules: { 'import/no-restricted-paths': 'off' },
    },
  ],
};
