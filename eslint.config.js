import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const forbid = (files, group, message) => ({
    files,
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default defineConfig([
    globalIgnores(['mobile/{dist,android,ios}', '**/.expo', '.cache', 'e2e/test-results']),
    js.configs.recommended,
    expo,
    {
        languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
        rules: {
            eqeqeq: 'error',
            'prefer-const': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
            // With no type checker, this is what catches a misspelt import.
            'import/named': 'error',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            // Its resolver cannot read package exports; the test runs and bundles fail instead.
            'import/no-unresolved': 'off',
        },
    },
    {
        files: ['{server,domain,e2e,bench,scripts}/**', 'mobile/*.config.js'],
        languageOptions: { globals: globals.node },
        rules: {
            'react-hooks/rules-of-hooks': 'off',
            'expo/no-dynamic-env-var': 'off',
            'expo/no-env-var-destructuring': 'off',
        },
    },
    {
        files: ['mobile/**/*.test.js', 'mobile/testing/**'],
        languageOptions: { globals: globals.jest },
    },
    forbid(['domain/**'], ['node:*', 'react*'], 'The domain has no I/O and no React.'),
    forbid(['server/src/platform/**'], ['**/features/**'], 'The platform knows no feature.'),
    forbid(
        ['mobile/{api,services}/**'],
        ['**/components/**', '**/hooks/**', '**/stores/**'],
        'Imports point from screens down to api and services.',
    ),
]);
