import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import hermes from './scripts/hermes-lint.js';

const SERVER = '(^|/)server/';
const MOBILE = '(^|/)mobile/';
// Only data/ makes requests, and knows their keys and what each write refreshes.
const REQUESTS = ['^axios', '^@tanstack/', '/data/http$'];
const CACHE_INTERNALS = {
  regex: '/data/',
  importNamePattern: '_KEY$|^(queryClient|refresh|sendAndCache|useStoredQuery|create|remove)$',
  message: 'Add a hook to data/ instead.',
};
// `done?.(await save())` never saves when there is no `done`.
const SKIPPED_ARGUMENTS = [
  'CallExpression[optional=true] > CallExpression.arguments',
  'CallExpression:matches([optional=true], [callee.optional=true]) > :matches(AwaitExpression, AssignmentExpression, UpdateExpression).arguments',
].map((selector) => ({ selector, message: 'An optional call may skip its arguments. Compute this first.' }));
const folders = (...names) => `^\\.{1,2}/(.*/)?(${names.join('|')})(/|$|\\.js$)`;

/** Imports run one way: these files may not import from anything that matches `patterns`. */
const layer = (files, message, ...patterns) => ({
  files,
  ignores: ['**/*.test.js'],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [...patterns.map((regex) => ({ regex, message })), CACHE_INTERNALS] },
    ],
  },
});

export default [
  { ignores: ['web', 'web.building', 'data', 'test-results', 'mobile/{dist,.expo,ios,android}'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
      'object-shorthand': 'error',
      'max-lines': ['error', 300],
      'no-restricted-syntax': ['error', ...SKIPPED_ARGUMENTS],
    },
  },
  {
    files: ['{server,scripts,bench,e2e}/**', '*.js', 'mobile/*.config.js', 'mobile/test/**', '**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{e2e,bench}/**', 'mobile/**/*.web.js'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['mobile/test/**', 'mobile/**/*.test.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['mobile/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: '19.2' } },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals['shared-node-browser'], __DEV__: 'readonly', requestAnimationFrame: 'readonly' },
    },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        ...SKIPPED_ARGUMENTS,
        {
          selector: 'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal',
          message: 'A phone draws text only inside <Text>, even a space.',
        },
        {
          selector:
            'JSXOpeningElement[name.name="Modal"]:not(:has(JSXAttribute[name.name="supportedOrientations"]))',
          message: 'Give it MODAL_ORIENTATIONS, or an iPhone turns it upright.',
        },
      ],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['core/**', 'mobile/src/**', 'mobile/{App,index}.js'],
    ignores: ['**/*.{test,web}.js', '**/test/**'],
    plugins: { hermes },
    rules: { 'hermes/built-ins': 'error' },
  },

  layer(['core/**'], 'core/ does no I/O and knows neither side.', SERVER, MOBILE, '^node:', '^react'),
  {
    files: ['core/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'core/ is given the time.' },
        { object: 'Math', property: 'random', message: 'Use seededRandom.' },
      ],
    },
  },
  layer(['server/**'], 'The server does not import the app.', MOBILE),
  layer(['server/routes/**'], 'Routes call lib, which holds the SQL.', MOBILE, folders('db')),
  layer(['server/lib/**'], 'routes → lib → db', MOBILE, folders('routes', 'middleware', 'commands', 'jobs')),
  layer(['server/db/**'], 'routes → lib → db', MOBILE, folders('routes', 'middleware', 'lib')),
  layer(['mobile/src/**', 'mobile/App.js'], 'The app does not import the server.', SERVER, ...REQUESTS),
  layer(['mobile/src/screens/**'], 'navigation → screens → data', SERVER, ...REQUESTS, folders('navigation')),
  layer(
    ['mobile/src/data/**'],
    'data/ draws nothing.',
    SERVER,
    folders('navigation', 'screens', 'components'),
  ),
  layer(
    ['mobile/src/stores/**'],
    'Stores draw nothing.',
    SERVER,
    ...REQUESTS,
    folders('navigation', 'screens', 'components'),
  ),
  layer(
    ['mobile/src/components/**'],
    'Components draw; screens fetch.',
    SERVER,
    ...REQUESTS,
    folders('navigation', 'screens', 'stores', 'data'),
  ),
  layer(
    ['mobile/src/components/ui/**'],
    'ui knows only theme and lib.',
    SERVER,
    ...REQUESTS,
    '^\\.\\./(?!\\.\\./(theme|lib)(/|$))',
  ),
  layer(
    ['mobile/src/{theme,lib}/**'],
    'theme and lib lie at the bottom.',
    SERVER,
    ...REQUESTS,
    folders('navigation', 'screens', 'stores', 'components', 'data'),
  ),
  {
    files: ['mobile/src/**'],
    rules: { 'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest'] },
  },
];
