import Constants from 'expo-constants';

/** Google's map crashes an app that was built without a key. */
export const hasMap = () => Boolean(Constants.expoConfig.extra.hasAndroidMapsKey);
