import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import tseslint from 'typescript-eslint'

/** Forbids the given imports in the given files, which keeps imports pointing one way. */
const forbid = (files, ...group) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group, message: 'Imports point one way; see docs/developer/overview.md.' }] },
    ],
  },
})

const colourLiteral = 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]'
const builtIconName = {
  selector:
    ':matches(JSXAttribute[name.name=icon], Property[key.name=icon], JSXOpeningElement[name.name=Icon] > JSXAttribute[name.name=name]) TemplateLiteral',
  message: "Write an icon's name whole: the build keeps only the icons that it finds in quotes.",
}

/** What the types allow, and neither Hermes in React Native 0.86 nor the app's polyfills have. */
const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  ...['groupBy', 'fromAsync'].flatMap((property) => ['Object', 'Map', 'Array'].map((object) => ({ object, property }))),
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'].map(
    (property) => ({ object: 'Intl', property }),
  ),
]

export default tseslint.config(
  { ignores: ['**/dist/', '**/.expo/', '**/test-results/', 'data/', 'mobile/android/', 'mobile/ios/'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      curly: ['error', 'all'],
      eqeqeq: 'error',
      'func-style': ['error', 'expression'],
      'prefer-arrow-callback': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}', 'frontend/src/**/*.{ts,tsx}'],
    ignores: ['**/theme.ts', '**/__tests__/**', 'mobile/app.config.ts'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': [
        'error',
        { selector: colourLiteral, message: 'Colours live in theme.ts.' },
        builtIconName,
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}', 'packages/*/src/**'],
    ignores: ['**/*.web.*', '**/__tests__/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES.map((member) => ({
          ...member,
          message: 'A phone lacks it; see "On a phone" in docs/developer/app.md.',
        })),
      ],
      'no-restricted-globals': ['error', 'FinalizationRegistry', 'Iterator', 'crypto', 'document', 'localStorage'],
    },
  },
  {
    files: ['**/__tests__/**', 'e2e/**', '**/*.{js,cjs}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  forbid(['packages/rules/src/**'], '@forecourt/*', 'node:*'),
  forbid(['packages/contract/src/**'], '@forecourt/*', '!@forecourt/rules', 'node:*'),
  forbid(['backend/src/routes/**'], '@/services/*', '@/models/*'),
  forbid(['backend/src/controllers/**'], '@/routes/*', '@/models/*'),
  forbid(
    ['backend/src/{services,jobs,channels,realtime,artwork}/**'],
    '@/routes/*',
    '@/controllers/*',
    '@/standin/*',
    'express',
  ),
  forbid(['backend/src/{models,utils,config,lang}/**'], '@/routes/*', '@/controllers/*', '@/services/*', '@/jobs/*'),
  forbid(['mobile/{components,hooks}/**'], '@/screens/*'),
  forbid(['mobile/{services,stores,utils}/**'], '@/screens/*', '@/components/*', '@/hooks/*'),
)
