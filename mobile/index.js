// Hermes has no Intl.PluralRules, which i18next needs before anything renders.
import 'intl-pluralrules';
import 'expo-router/entry';
