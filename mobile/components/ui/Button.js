import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator } from 'react-native';
import { colors, gradients } from '../../constants/theme';
import { Icon } from './Icon';
import { styles } from './styles/Button.styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INK = {
    primary: 'white',
    secondary: 'heading',
    tinted: 'primaryInk',
    danger: 'white',
    dangerTinted: 'dangerInk',
    link: 'primary',
};

export function Button({ label, icon, variant = 'primary', isBusy, disabled, style, ...props }) {
    const ink = INK[variant];
    return (
        <Touchable
            label={label}
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            style={[styles.button, styles[variant], style]}
            {...props}
        >
            {variant === 'primary' && (
                <LinearGradient
                    colors={gradients.primary}
                    start={[0, 0]}
                    end={[1, 0]}
                    style={styles.gradient}
                />
            )}
            {isBusy ? (
                <ActivityIndicator aria-hidden color={colors[ink]} />
            ) : (
                icon && <Icon name={icon} size={18} color={ink} />
            )}
            <Text variant="label" color={ink} style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}
