import reactNativeConfig from '@react-native/eslint-config/flat';
import typescriptEslint from 'typescript-eslint';

/** Directories of src/. Each may import from its own layer and from those below it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['context', 'hooks'],
  ['usecases'],
  ['session'],
  ['sync'],
  ['repositories'],
  ['database'],
  ['api', 'services'],
  ['config', 'i18n', 'theme', 'types', 'utils'],
];

/** The background task runs these without a React tree. */
const HEADLESS_DIRECTORIES = ['usecases', 'session', 'sync', 'repositories', 'database', 'api'];

const MAX_DIRECTORY_DEPTH = 4;

function buildRestrictedImports(directory, higherDirectories, depth) {
  const sourceRoot = `^(\\.\\./){${depth}}`;
  const patterns = [
    { regex: `${sourceRoot}\\.\\./(dev|tests|e2e)/`, message: 'The app must build without it.' },
    { regex: `${sourceRoot}services/native`, message: 'Only index.js imports native adapters.' },
    ...higherDirectories.map(higherDirectory => ({
      regex: `${sourceRoot}${higherDirectory}(/|$)`,
      allowTypeImports: ['api', 'services'].includes(higherDirectory),
      message: `src/${higherDirectory} is in a higher layer than src/${directory}.`,
    })),
  ];
  const paths = HEADLESS_DIRECTORIES.includes(directory) ? ['react', 'react-native'] : [];
  return {
    files: [`src/${directory}/${'*/'.repeat(depth - 1)}*.{ts,tsx}`],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }] },
  };
}

const layerConfigs = LAYERS.flatMap((directories, layerIndex) =>
  directories.flatMap(directory =>
    Array.from({ length: MAX_DIRECTORY_DEPTH }, (_, index) =>
      buildRestrictedImports(directory, LAYERS.slice(0, layerIndex).flat(), index + 1),
    ),
  ),
);

export default [
  {
    ignores: ['android', 'ios', 'server', 'src/api/generated', '.data', 'test-results', '**/build'],
  },
  ...reactNativeConfig,
  ...typescriptEslint.configs.recommended.map(config => ({ ...config, files: ['**/*.{ts,tsx}'] })),
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parserOptions: { projectService: { allowDefaultProject: ['playwright.config.ts'] } },
    },
    rules: {
      // `void` marks a promise that is deliberately not awaited.
      'no-void': 'off',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['App.tsx', '{src,dev,benchmark}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
          property => ({
            object: 'Intl',
            property,
            message: 'Hermes does not implement it.',
          }),
        ),
      ],
    },
  },
  { files: ['tests/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
  ...layerConfigs,
];
