import { View } from 'react-native';
import { Row, Text } from '../ui';
import { styles } from './styles/Criterion.styles';

/** A titled part of the sheet. `value` words the present choice. */
export function Criterion({ title, value, children }) {
    return (
        <View style={styles.criterion}>
            <Row wraps style={styles.head}>
                <Text variant="heading" role="heading" aria-level={2}>
                    {title}
                </Text>
                {value && (
                    <Text variant="figure" color="primaryInk">
                        {value}
                    </Text>
                )}
            </Row>
            {children}
        </View>
    );
}
