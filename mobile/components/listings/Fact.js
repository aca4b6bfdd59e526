import { Fill, Icon, Row, Text } from '../ui';

/** A line of detail behind an icon. Empty `parts` are left out. */
export function Fact({ icon, parts, variant = 'body' }) {
    const text = parts.filter(Boolean).join(' · ');
    if (!text) return null;
    return (
        <Row>
            <Icon name={icon} size={16} color="muted" />
            <Fill>
                <Text variant={variant}>{text}</Text>
            </Fill>
        </Row>
    );
}
