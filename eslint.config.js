const reactNative = require('@react-native/eslint-config/flat');
const typescript = require('typescript-eslint');

// Imports run one way: a layer may use only those after it.
const phoneLayers = [
  'providers',
  'navigation',
  'features',
  'parts',
  'state',
  'services',
];

const forbid = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.*', '**/testing/**'],
  rules: {'no-restricted-imports': ['error', {patterns}]},
});
const folders = (names, message) => ({
  regex: `^(\\.\\./)+(${names.join('|')})(/|$)`,
  message,
});
const outsidePhone = folders(
  ['server', 'demo', 'testing'],
  'The app ships without the server and the test stand-ins.',
);
const above = layer =>
  folders(
    phoneLayers.slice(0, phoneLayers.indexOf(layer)),
    `Imports run one way: ${phoneLayers.join(' → ')}.`,
  );

module.exports = [
  {ignores: ['dist', 'data', 'test-results', 'phone/{android,ios,.expo}']},
  ...reactNative,
  {
    files: ['**/*.{js,mjs}', '**/*.mts'],
    languageOptions: {parser: typescript.parser},
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {'@typescript-eslint/no-explicit-any': 'error'},
    plugins: {'@typescript-eslint': typescript.plugin},
  },
  {
    rules: {
      'react/react-in-jsx-scope': 'off',
      // `void` marks a promise that is left to run on purpose.
      'no-void': 'off',
    },
  },
  {
    files: ['phone/app/**'],
    ignores: ['phone/app/ui/Overlay.tsx'],
    rules: {
      'react/forbid-elements': [
        'error',
        {
          forbid: [
            {
              element: 'Modal',
              message: 'use ui/Overlay, which follows an iPhone held sideways.',
            },
          ],
        },
      ],
    },
  },
  forbid(['core/**'], {
    regex: '^(node:|react|expo|(\\.\\./)+(phone|server|demo)/)',
    message: 'core/ is plain TypeScript: no React and no I/O.',
  }),
  forbid(
    ['server/**', 'demo/**'],
    folders(['phone'], 'The server shares only core/ with the app.'),
  ),
  forbid(['phone/App.tsx', 'phone/app/providers/**'], outsidePhone),
  ...phoneLayers
    .slice(1)
    .map(layer =>
      forbid([`phone/app/${layer}/**`], outsidePhone, above(layer)),
    ),
  forbid(['phone/app/features/*/*'], outsidePhone, above('features'), {
    regex: '^\\.\\./[^./]',
    message: 'What two features share moves down to parts/, state/ or ui/.',
  }),
  forbid(
    ['phone/app/{ui,styles,config,locales}/**'],
    outsidePhone,
    folders(phoneLayers, 'Shared pieces know nothing of state or screens.'),
  ),
];
