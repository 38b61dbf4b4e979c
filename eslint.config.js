const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

/** The directories of src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  data: ['domain'],
  protocol: ['domain'],
  ports: ['domain', 'protocol'],
  adapters: ['domain', 'protocol', 'ports'],
  stores: ['domain', 'data', 'ports'],
  services: ['domain', 'data', 'protocol', 'ports', 'stores'],
  theme: [],
  components: ['domain', 'data', 'theme'],
  hooks: ['domain', 'data', 'stores', 'services'],
  screens: ['domain', 'data', 'theme', 'components', 'hooks'],
  navigation: ['domain', 'data', 'theme', 'components', 'hooks', 'screens'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

module.exports = defineConfig([
  globalIgnores(['android', 'ios', '**/dist', '**/.expo', 'coverage', 'dev/public']),
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './App.tsx', from: './src/adapters' },
            {
              target: ['./src', './modules', './App.tsx', './index.tsx'],
              from: ['./dev', './test', './bench', './e2e'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{src,dev,bench,modules,scripts}/**/*.{ts,tsx}', 'App.tsx', 'index.tsx'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json' },
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/{domain,data,protocol,ports,stores,services}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@react-|@expo|@shopify|zustand$)',
              message: 'This layer imports neither React nor a native library. Use a port.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
