import { useTranslation } from 'react-i18next';
import { Card, ExpandableText, Price, Row, Text } from '../ui';

export function ServiceCard({ service: { name, description, price, priceUnit }, currency }) {
    const { t } = useTranslation();
    return (
        <Card>
            <Text variant="label">{name}</Text>
            <ExpandableText>{description}</ExpandableText>
            <Row wraps alignsTop>
                {price !== null && <Price min={price} max={price} currency={currency} />}
                <Text variant="caption">{t(`profile.units.${priceUnit}`)}</Text>
            </Row>
        </Card>
    );
}

export function CredentialCard({ credential: { title, issuer, year } }) {
    return (
        <Card>
            <Text variant="label">{title}</Text>
            <Text>{[issuer, year].filter(Boolean).join(' · ')}</Text>
        </Card>
    );
}
