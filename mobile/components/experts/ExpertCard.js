import { Card } from '../ui';
import { ExpertSummary, useExpertFacts } from './ExpertSummary';
import { styles } from './styles/ExpertCard.styles';

/** An expert in a list. `currency` is the one to convert to, by default the viewer's. */
export function ExpertCard({ expert, onPress, isSelected, currency }) {
    const facts = useExpertFacts(expert, currency);
    return (
        <Card
            label={facts.spoken}
            testID="expert-card"
            aria-current={isSelected || undefined}
            style={[styles.card, isSelected && styles.selected]}
            onPress={onPress}
        >
            <ExpertSummary expert={expert} facts={facts} />
        </Card>
    );
}
