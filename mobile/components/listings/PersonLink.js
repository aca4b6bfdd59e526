import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar, Fill, Row, Text, Touchable } from '../ui';

/** A name and photo that open the profile. With no name, the person has left. */
export function PersonLink({ id, name, photoUrl, caption }) {
    const { t } = useTranslation();
    const person = (
        <Row gap="md">
            <Avatar name={name} url={photoUrl} size={44} />
            <Fill>
                <Text variant="label" color={name ? 'primary' : 'muted'} numberOfLines={2}>
                    {name ?? t('person.deleted')}
                </Text>
                <Text variant="caption">{caption}</Text>
            </Fill>
        </Row>
    );
    if (name === null) return person;
    return (
        <Touchable
            role="link"
            label={`${name}, ${caption}`}
            onPress={() => router.push(`/profiles/${id}`)}
        >
            {person}
        </Touchable>
    );
}
