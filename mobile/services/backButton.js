import { BackHandler } from 'react-native';

/** Takes Android's Back while `handler` gives true. Gives the function that lets it go. */
export function onBackButton(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
    return () => subscription.remove();
}
