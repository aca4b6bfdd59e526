import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { scrubEvent } from './scrub';

const INTEGRATIONS = ['ReactNativeErrorHandlers', 'GlobalHandlers', 'RewriteFrames', 'Dedupe'];

export function startSentry(options) {
    Sentry.init({
        ...options,
        release: `expert-market@${Constants.expoConfig?.version}`,
        // The native SDKs send their own reports, which never pass through `beforeSend`.
        enableNative: false,
        enableAutoSessionTracking: false,
        sendClientReports: false,
        integrations: (defaults) => defaults.filter(({ name }) => INTEGRATIONS.includes(name)),
        beforeSend: scrubEvent,
    });
    return {
        identify: (id) => Sentry.setUser(id ? { id } : null),
        report: (error) => Sentry.captureException(error),
    };
}
