import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { fontFiles } from '../../constants/fontFiles';
import { followNetwork } from '../../stores/connection';
import { applyLanguage } from '../../stores/language';
import { queryClient } from '../../stores/queryClient';
import { restoreSession } from '../../stores/session';
import { ConfirmDialog } from './ConfirmDialog';
import { CrashReporter } from './CrashReporter';
import { Gate } from './Gate';
import { OfflineFrame } from './OfflineFrame';
import { Toast } from './Toast';

SplashScreen.preventAutoHideAsync();

export function AppShell() {
    const [hasFonts, fontError] = useFonts(fontFiles);
    const [isRestored, setRestored] = useState(false);
    const isReady = isRestored && (hasFonts || fontError !== null);

    useEffect(() => {
        restoreSession()
            .then(applyLanguage)
            .finally(() => setRestored(true));
        return followNetwork();
    }, []);

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;
    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <QueryClientProvider client={queryClient}>
                    <OfflineFrame>
                        <Gate />
                    </OfflineFrame>
                    <Toast />
                    <ConfirmDialog />
                    <CrashReporter />
                </QueryClientProvider>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
