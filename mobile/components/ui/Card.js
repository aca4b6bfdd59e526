import { View } from 'react-native';
import { styles } from './styles/Card.styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A white card. With `onPress` and a `label`, all of it is one control. */
export function Card({ style, ...props }) {
    const Surface = props.onPress ? Touchable : View;
    return <Surface style={[styles.card, style]} {...props} />;
}

/** A titled part of a screen, with an optional control beside the title. */
export function Section({ title, action, children }) {
    return (
        <View style={styles.section}>
            <View style={styles.sectionHead}>
                <Text variant="heading" role="heading" aria-level={2} style={styles.sectionTitle}>
                    {title}
                </Text>
                {action}
            </View>
            {children}
        </View>
    );
}
