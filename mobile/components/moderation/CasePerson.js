import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar, Fill, Icon, Row, Text, Touchable } from '../ui';

/** Whom a case is about; it leads to their profile. */
export function CasePerson({ person, detail }) {
    const { t } = useTranslation();
    const name = person.displayName || t('person.deleted');
    return (
        <Touchable
            label={`${name}, ${t('moderation.viewProfile')}`}
            onPress={() => router.push(`/profiles/${person.id}`)}
        >
            <Row gap="md">
                <Avatar name={person.displayName} size={44} />
                <Fill>
                    <Text variant="label">{name}</Text>
                    <Text variant="caption">{detail}</Text>
                </Fill>
                <Icon name="chevron-forward" size={18} color="muted" />
            </Row>
        </Touchable>
    );
}
