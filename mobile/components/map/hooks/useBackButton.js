import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** While `isActive` and in front, Android's Back calls `goBack` instead of leaving the app. */
export function useBackButton(isActive, goBack) {
    useFocusEffect(
        useCallback(() => {
            if (!isActive) return undefined;
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                goBack();
                return true;
            });
            return () => subscription.remove();
        }, [goBack, isActive]),
    );
}
