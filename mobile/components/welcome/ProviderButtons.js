import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useCatalog } from '../../hooks/useCatalog';
import { startSocialSignIn } from '../../stores/socialSignIn';
import { Button } from '../ui';

const LOGOS = { google: 'logo-google', apple: 'logo-apple' };

export function ProviderButtons() {
    const { t } = useTranslation();
    const { signInProviders = [] } = useCatalog();
    const [start, isStarting] = useAction(
        startSocialSignIn,
        (params) => params && router.navigate({ pathname: '/auth', params }),
    );
    return signInProviders.map(({ key, name }) => (
        <Button
            key={key}
            variant="secondary"
            icon={LOGOS[key] ?? 'key-outline'}
            label={t('social.continueWith', { name })}
            disabled={isStarting}
            onPress={() => start(key)}
        />
    ));
}
