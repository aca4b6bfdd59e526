import Constants from 'expo-constants';

export const BUILT_IN_DSN = Constants.expoConfig?.extra?.sentryDsn;

export const loadSentry = async () => require('./sentry');
