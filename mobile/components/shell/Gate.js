import { parse, useLinkingURL } from 'expo-linking';
import { Stack, router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { applyLanguage } from '../../stores/language';
import { useSession } from '../../stores/session';

export const STACK_OPTIONS = { headerShown: false, animation: 'fade' };
const GATE_PATHS = /^(welcome|onboarding|auth|reset-password)\b/;

function stageOf({ user }) {
    if (!user) return 'signedOut';
    return user.displayName && user.locationMode ? 'signedIn' : 'onboarding';
}

function routeOf(url) {
    const { scheme, hostname, path, queryParams } = parse(url);
    // In expertmarket://jobs/1 the first segment is parsed as a host.
    const pathname = [!scheme?.startsWith('http') && hostname, path].filter(Boolean).join('/');
    const isPlain = pathname === '' && Object.keys(queryParams).length === 0;
    return isPlain || GATE_PATHS.test(pathname) || pathname === 'expo-development-client'
        ? null
        : { pathname: `/${pathname}`, params: queryParams };
}

/** A link opened while signed out is followed once the person is through. */
function useLinkAfterSignIn(stage) {
    const url = useLinkingURL();
    const held = useRef({ url: undefined, route: null });
    useEffect(() => {
        if (url !== held.current.url) {
            const route = stage !== 'signedIn' && url ? routeOf(url) : null;
            held.current = { url, route: route ?? held.current.route };
        }
        if (stage === 'signedIn' && held.current.route) {
            router.navigate(held.current.route);
            held.current.route = null;
        }
    }, [stage, url]);
}

/** The one place that decides which part of the app a person may be in. */
export function Gate() {
    const stage = useSession(stageOf);
    const userId = useSession(({ user }) => user?.id);
    useLinkAfterSignIn(stage);
    useEffect(() => {
        if (userId) applyLanguage();
    }, [userId]);

    return (
        <Stack screenOptions={STACK_OPTIONS}>
            <Stack.Protected guard={stage === 'signedIn'}>
                <Stack.Screen name="(signedIn)" />
            </Stack.Protected>
            <Stack.Protected guard={stage === 'onboarding'}>
                <Stack.Screen name="onboarding" />
            </Stack.Protected>
            <Stack.Protected guard={stage === 'signedOut'}>
                <Stack.Screen name="(signedOut)" />
            </Stack.Protected>
        </Stack>
    );
}
