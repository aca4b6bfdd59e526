import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Card, Section, Text } from '../ui';
import { PersonLink } from './PersonLink';

/** The lower part of a job's or an item's page. `children` go under the `author`. */
export function ListingDetails({ listing: { description, createdAt }, author, children }) {
    const { t } = useTranslation();
    const format = useFormat();
    return (
        <>
            <Section title={t('listings.description')}>
                <Text selectable>{description}</Text>
            </Section>
            <Card>
                <PersonLink
                    {...author}
                    caption={t('listings.posted', { age: format.age(createdAt) })}
                />
                {children}
            </Card>
            <Text variant="caption">{t('listings.noPayments')}</Text>
        </>
    );
}
