import { View } from 'react-native';
import { styles } from './styles/Histogram.styles';

const LOWEST_PERCENT = 8;

/** One bar between each two stops of the slider below. Those from `low` to `high` are lit. */
export function Histogram({ label, counts = [], low, high }) {
    const tallest = Math.max(...counts);
    // One expert beside a thousand must still show.
    const percent = (count) => count && Math.max(LOWEST_PERCENT, (count / tallest) * 100);
    return (
        <View accessible role="img" aria-label={label} style={styles.histogram}>
            {counts.map((count, bar) => (
                <View
                    key={bar}
                    testID={count > 0 ? 'price-bar' : undefined}
                    style={[
                        styles.bar,
                        bar + 1 > low && bar <= high && styles.lit,
                        { height: `${percent(count)}%` },
                    ]}
                />
            ))}
        </View>
    );
}
