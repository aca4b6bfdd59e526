import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../constants/theme';
import { Icon } from './Icon';
import { styles } from './styles/Menu.styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Menu({ children }) {
    return <View style={styles.menu}>{children}</View>;
}

/** `trailing` replaces the chevron. */
export function MenuRow({ icon, label, hint, isDestructive, trailing, style, ...props }) {
    return (
        <Touchable label={label} accessibilityHint={hint} style={[styles.item, style]} {...props}>
            {icon && (
                <View style={[styles.iconTile, isDestructive && styles.destructiveTile]}>
                    <Icon name={icon} color={isDestructive ? 'dangerInk' : 'primary'} />
                </View>
            )}
            <View style={styles.words}>
                <Text variant="label" color={isDestructive ? 'dangerInk' : 'heading'}>
                    {label}
                </Text>
                {hint ? <Text variant="caption">{hint}</Text> : null}
            </View>
            {trailing === undefined ? (
                <Icon name="chevron-forward" size={18} color="muted" />
            ) : (
                trailing
            )}
        </Touchable>
    );
}

/** The whole row is the switch, which makes a far larger target than the track. */
export function SwitchRow({ value, onChange, isBusy, disabled, ...props }) {
    const track = (
        <View style={[styles.track, value && styles.trackOn]}>
            <View style={styles.thumb}>
                {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
            </View>
        </View>
    );
    return (
        <MenuRow
            role="switch"
            aria-checked={value}
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            onPress={() => onChange(!value)}
            trailing={track}
            {...props}
        />
    );
}
