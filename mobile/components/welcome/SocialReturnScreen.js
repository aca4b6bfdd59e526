import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { finishSocialSignIn } from '../../stores/socialSignIn';
import { describeError } from '../../utils/describeError';
import { Button, Notice, Skeleton } from '../ui';
import { HeroPage } from './HeroPage';

const backToWelcome = () => router.dismissTo('/welcome');

/** Where a provider's page comes back to. On success the gate moves the person on. */
export function SocialReturnScreen() {
    const { t } = useTranslation();
    const { code, state, error } = useLocalSearchParams();
    const [failure, setFailure] = useState(null);

    useEffect(() => {
        if (error === 'access_denied') backToWelcome();
        else finishSocialSignIn({ code, state }).catch(setFailure);
    }, [code, state, error]);

    return (
        <HeroPage title={failure ? t('welcome.signIn') : t('social.title')}>
            {failure ? (
                <Notice tone="bad" message={describeError(failure)} />
            ) : (
                <Skeleton rows={1} />
            )}
            <Button variant="tinted" label={t('passwords.toSignIn')} onPress={backToWelcome} />
        </HeroPage>
    );
}
