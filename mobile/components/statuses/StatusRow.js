import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useUser } from '../../stores/session';
import { Avatar, Icon, Text, Touchable } from '../ui';
import { useStatusRings, useStatuses } from './queries';
import { Ring } from './StatusRing';
import { styles } from './styles/StatusRow.styles';

const Caption = ({ children }) => (
    <Text variant="caption" color="body" numberOfLines={1} style={styles.caption}>
        {children}
    </Text>
);

function PersonRing({ ownerId, displayName, photoUrl, unseenCount, caption }) {
    return (
        <Ring
            ownerId={ownerId}
            name={displayName}
            isUnseen={unseenCount > 0}
            caption={<Caption>{caption ?? displayName.split(' ')[0]}</Caption>}
            style={styles.entry}
        >
            <Avatar name={displayName} url={photoUrl} />
        </Ring>
    );
}

/** A way to post, one's own Statuses, then those of the people one chats with. */
export function StatusRow() {
    const { t } = useTranslation();
    const { id, displayName, photoUrl } = useUser();
    const { data: own } = useStatuses(id);
    const { data: rings } = useStatusRings();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.entries}
        >
            <Touchable
                label={t('statuses.add')}
                style={styles.entry}
                onPress={() => router.push('/statuses/new')}
            >
                <View style={styles.add}>
                    <Icon name="add" size={28} color="primary" />
                </View>
                <Caption>{t('statuses.status')}</Caption>
            </Touchable>
            {own?.length > 0 && (
                <PersonRing
                    ownerId={id}
                    displayName={displayName}
                    photoUrl={photoUrl}
                    caption={t('statuses.mine')}
                />
            )}
            {rings?.map((ring) => (
                <PersonRing key={ring.ownerId} {...ring} />
            ))}
        </ScrollView>
    );
}
