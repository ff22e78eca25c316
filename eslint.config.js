import babelParser from '@babel/eslint-parser';
import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const PHONE_CODE = [
  'mobile/src/**',
  'mobile/App.js',
  'mobile/index.js',
  'shared/**',
];
const REACT_CODE = [
  'mobile/**/*.js',
  'dev/preview/**/*.js',
  'test/mobile/**/*.js',
];

// These work in Chromium, and are missing or wrong in Hermes and React Native.
const message = 'This breaks on a phone.';
const MISSING_GLOBALS = [
  'crypto',
  'structuredClone',
  'TextDecoder',
  'Iterator',
  'URL',
];
const MISSING_MEMBERS = {
  AbortSignal: ['timeout', 'any'],
  Array: ['fromAsync'],
  Intl: ['PluralRules', 'RelativeTimeFormat', 'ListFormat'],
  Map: ['groupBy'],
  Object: ['groupBy'],
};
const ITERATOR_HELPER =
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]';

export default [
  {
    ignores: [
      'backend/dist',
      'mobile/build',
      'mobile/android',
      'mobile/ios',
      'test-results',
    ],
  },
  js.configs.recommended,
  {
    languageOptions: {
      parser: babelParser,
      parserOptions: {
        requireConfigFile: false,
        babelOptions: {
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['jsx', 'decorators-legacy'] },
        },
      },
    },
    plugins: { import: imports },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-var': 'error',
      'prefer-const': 'error',
      'object-shorthand': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: [
            'builtin',
            ['external', 'internal'],
            'parent',
            ['sibling', 'index'],
          ],
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: ['mobile', 'backend', 'shared'], from: ['dev', 'test'] },
            { target: ['mobile', 'shared'], from: 'backend' },
            { target: ['backend', 'shared'], from: 'mobile' },
            { target: 'dev', from: 'test' },
          ],
        },
      ],
    },
  },
  { ignores: PHONE_CODE, languageOptions: { globals: globals.node } },
  {
    files: ['dev/preview/**/*.js', 'test/acceptance/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['test/mobile/**/*.js'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: REACT_CODE,
    plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: PHONE_CODE,
    languageOptions: { globals: globals['shared-node-browser'] },
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map(name => ({ name, message })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message },
        ...Object.entries(MISSING_MEMBERS).flatMap(([object, properties]) =>
          properties.map(property => ({ object, property, message })),
        ),
      ],
      'no-restricted-syntax': ['error', { selector: ITERATOR_HELPER, message }],
    },
  },
];
