import { View } from 'react-native';
import { styles } from './styles/Segments.styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Up to four tabs of `{ value, label, keepsWidth }`, all in sight on the narrowest phone. */
export function Segments({ label, options, value, onChange, style }) {
    return (
        <View role="tablist" aria-label={label} style={[styles.track, style]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        label={option.label}
                        aria-selected={isSelected}
                        style={[
                            styles.segment,
                            option.keepsWidth && styles.rigid,
                            isSelected && styles.selected,
                        ]}
                        onPress={() => onChange(option.value)}
                    >
                        <Text
                            variant="tag"
                            color={isSelected ? 'primaryInk' : 'body'}
                            style={styles.name}
                        >
                            {option.label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}
