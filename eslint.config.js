const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** From the top down. A layer imports only from itself and from those after it. */
const LAYERS = [
  ['index.ts', 'test/**', 'bench/**', 'scripts/**'],
  ['dev/**'],
  ['device/**'],
  ['src/App.tsx'],
  ['src/navigation/**'],
  ['src/screens/**'],
  ['src/components/!(common|charts)/**'],
  ['src/hooks/**'],
  ['src/components/{common,charts}/**'],
  ['src/store/**'],
  ['src/services/**'],
  ['src/i18n/**'],
  ['src/budget/**'],
  ['src/constants/**', 'src/types/**'],
  // The rule takes either globs or plain paths, so the two files get a glob's brackets.
].map((layer) => layer.map((path) => path.replace(/\.(tsx?)$/, '.@($1)')));

const zones = LAYERS.slice(1).map((target, above) => ({
  target,
  from: LAYERS.slice(0, above + 1).flat(),
  message: 'Imports run down the layers only. See docs/architecture.md.',
}));

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((banned) => ({ ...banned, message: 'Hermes does not have it on every phone.' }));

const NUMBER_OPTIONS_MISSING_ON_IOS = {
  selector: 'Property[key.name=/^(signDisplay|notation)$/]',
  message: 'Hermes does not have this NumberFormat option on iOS.',
};
const COLOUR_LITERAL = {
  selector:
    ':matches(Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i], TemplateElement[value.raw=/#[0-9a-f]{3,8}\\b|rgba?\\(/i])',
  message: 'Colours come from the theme.',
};
const FLEX_BASIS = {
  selector: "Property[key.name='flexBasis']",
  message: 'Use width. On a phone, a mounted view keeps its first flexBasis.',
};
const JSX_SPACE = {
  selector: 'JSXElement > JSXExpressionContainer > Literal[value=" "]',
  message: 'React Native allows text only within Text, but the browser and Jest accept it.',
};
const SYSTEM_CLOCK = {
  selector:
    'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
  message: 'The time comes from the clock service.',
};

const NATIVE_LIBRARIES = {
  regex:
    '^(expo-(?!font|status-bar|linear-gradient)|react-native-(quick|get-random)|@react-native-async-storage|uuid)',
  message: 'Native libraries belong in device/, behind an interface in src/services.',
};
const WHOLE_LIBRARIES = {
  regex: '^(date-fns|date-fns/locale|@expo/vector-icons|@expo-google-fonts/inter)$',
  message: 'Import the one module that you need, or all of them end up in the bundle.',
};

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'android', 'ios', 'test-results']),
  expo,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, varsIgnorePattern: '^_$', argsIgnorePattern: '^_$' },
      ],
    },
  },
  {
    files: ['index.ts', '{src,device,dev}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...zones, { target: 'index.ts', from: ['dev', 'test'] }] },
      ],
      'no-console': 'error',
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/__tests__/**', 'src/constants/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        NUMBER_OPTIONS_MISSING_ON_IOS,
        COLOUR_LITERAL,
        FLEX_BASIS,
        JSX_SPACE,
        SYSTEM_CLOCK,
      ],
      'no-restricted-imports': ['error', { patterns: [NATIVE_LIBRARIES, WHOLE_LIBRARIES] }],
    },
  },
  {
    files: ['src/budget/**/*.ts'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|date-fns/)',
              message: 'The rules are pure: no React, Redux or device.',
            },
          ],
        },
      ],
    },
  },
]);
