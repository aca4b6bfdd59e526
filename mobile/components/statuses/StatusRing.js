import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '../../stores/session';
import { Touchable } from '../ui';
import { useStatuses } from './queries';
import { styles } from './styles/StatusRing.styles';

/** A bold ring while something is unseen, and a thin one after. `caption` goes underneath. */
export function Ring({ ownerId, name, isUnseen, caption, style, children }) {
    const { t } = useTranslation();
    const isOwn = useUser().id === ownerId;
    const others = isUnseen ? t('statuses.openNew', { name }) : t('statuses.open', { name });
    return (
        <Touchable
            label={isOwn ? t('statuses.mine') : others}
            style={style}
            onPress={() => router.push(`/statuses/${ownerId}`)}
        >
            <View style={[styles.ring, isUnseen || isOwn ? styles.unseen : styles.seen]}>
                {children}
            </View>
            {caption}
        </Touchable>
    );
}

/** Wraps a person's avatar, which opens their Statuses when they have any. */
export function StatusRing({ userId, name, children }) {
    const { data: statuses } = useStatuses(userId);
    if (!statuses?.length) return <View style={styles.ring}>{children}</View>;
    return (
        <Ring ownerId={userId} name={name} isUnseen={statuses.some((status) => !status.viewed)}>
            {children}
        </Ring>
    );
}
