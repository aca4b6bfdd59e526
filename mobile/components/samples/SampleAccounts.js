import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fetchSampleAccounts, sampleKeyFrom, signInAsSample } from '../../api/samples';
import { useAction } from '../../hooks/useAction';
import { useCatalog } from '../../hooks/useCatalog';
import { chooseLanguage } from '../../stores/language';
import { Fill, Icon, Text, Touchable } from '../ui';
import { styles } from './styles/SampleAccounts.styles';

const ICONS = { client: 'search', expert: 'flash', poster: 'briefcase', moderator: 'shield' };

/** One-tap sign-in. It shows only in the sample world, and only to an app that has the key. */
export function SampleAccounts() {
    const { t, i18n } = useTranslation();
    const { isSample = false } = useCatalog();
    const { data } = useQuery({
        queryKey: ['sampleAccounts'],
        // The key stays out of the cache, which is kept on the device.
        queryFn: async () => {
            const answer = await fetchSampleAccounts();
            return sampleKeyFrom(answer) ? answer.accounts : [];
        },
        enabled: isSample,
    });
    // The visitor's language stays, whichever the invented person has.
    const [signInAs, isSigningIn] = useAction((role) =>
        chooseLanguage(i18n.language).then(() => signInAsSample(role)),
    );
    if (!isSample || !data?.length) return null;

    return (
        <View style={styles.section}>
            <Text variant="label" role="heading">
                {t('samples.tryAs')}
            </Text>
            <View style={styles.grid}>
                {data.map(({ role, displayName }) => (
                    <Touchable
                        key={role}
                        label={`${t(`samples.roles.${role}`)}, ${displayName}`}
                        disabled={isSigningIn}
                        style={styles.account}
                        onPress={() => signInAs(role)}
                    >
                        <Icon name={ICONS[role]} size={18} color="primary" />
                        <Fill>
                            <Text variant="tag" color="primaryInk">
                                {t(`samples.roles.${role}`)}
                            </Text>
                            <Text variant="caption" numberOfLines={1}>
                                {displayName.split(' ')[0]}
                            </Text>
                        </Fill>
                    </Touchable>
                ))}
            </View>
        </View>
    );
}
