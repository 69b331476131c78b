const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

/** Each folder, and the other folders that it may import. */
const LAYERS = {
  'src/quran': [],
  'src/catalog': ['src/quran'],
  'src/core': ['src/quran', 'src/catalog'],
  'src/platform': ['src/quran', 'src/core'],
  'src/ui': ['src/i18n'],
  'src/i18n': [],
  'src/features': ['src/quran', 'src/catalog', 'src/core', 'src/ui', 'src/i18n'],
  'src/shell': ['src/quran', 'src/catalog', 'src/core', 'src/ui', 'src/i18n', 'src/features'],
  backend: ['src/quran', 'src/catalog', 'tools'],
  tools: ['src/quran', 'src/core', 'src/ui', 'src/i18n'],
};
const FOLDERS = [...Object.keys(LAYERS), 'dev', 'test', 'bench'];
const zones = Object.entries(LAYERS).map(([target, allowed]) => ({
  target,
  from: FOLDERS.filter((folder) => folder !== target && !allowed.includes(folder)),
}));
zones.push({ target: 'src/platform', from: 'src/core', except: ['./ports'] });

module.exports = defineConfig([
  globalIgnores(['dist', 'content', '.cache', '**/.expo', 'src/quran/generated', 'test-results', 'android', 'ios']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript checks these, and the rules parse every imported package to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/{quran,catalog,core}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|node:)' }] }] },
  },
  {
    files: ['src/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['aria-label', 'accessibility(Label|Hint)', 'placeholder', 'label', 'title', 'detail', 'message'],
          },
          callees: { exclude: ['.*'] },
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
]);
