import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { colors } from '../../constants/theme';
import { describeProblem } from '../../utils/describeError';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { styles } from './styles/Input.styles';
import { Text } from './Text';

/** A label above any control, and its hint or problem code below. */
export function Labelled({ label, hint, problem, style, children }) {
    return (
        <View style={[styles.labelled, style]}>
            {label && <Text variant="label">{label}</Text>}
            {children}
            {problem && (
                <Text variant="caption" color="dangerInk" role="alert">
                    {describeProblem(problem)}
                </Text>
            )}
            {hint && !problem && <Text variant="caption">{hint}</Text>}
        </View>
    );
}

/** The box itself. `as` swaps the input, for one that must talk to a bottom sheet. */
export function InputBox({
    as: Control = TextInput,
    label,
    icon,
    trailing,
    isInvalid,
    style,
    onFocus,
    onBlur,
    ...props
}) {
    const [isFocused, setFocused] = useState(false);
    return (
        <View
            style={[
                styles.box,
                isFocused && styles.focused,
                isInvalid && styles.invalid,
                isFocused && isInvalid && styles.focusedInvalid,
                style,
            ]}
        >
            {icon && <Icon name={icon} color="muted" style={styles.icon} />}
            <Control
                aria-label={label}
                aria-invalid={isInvalid}
                placeholderTextColor={colors.muted}
                maxFontSizeMultiplier={1.6}
                style={[styles.input, props.multiline && styles.multiline]}
                onFocus={(event) => {
                    setFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setFocused(false);
                    onBlur?.(event);
                }}
                {...props}
            />
            {trailing}
        </View>
    );
}

export function Input({ label, hint, problem, isSecret, style, ...props }) {
    const { t } = useTranslation();
    const [isRevealed, setRevealed] = useState(false);
    const secrecy = isSecret && {
        secureTextEntry: !isRevealed,
        autoCapitalize: 'none',
        autoCorrect: false,
        trailing: (
            <IconButton
                icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                label={isRevealed ? t('actions.hidePassword') : t('actions.showPassword')}
                onPress={() => setRevealed(!isRevealed)}
            />
        ),
    };
    return (
        <Labelled label={label} hint={hint} problem={problem} style={style}>
            <InputBox label={label} isInvalid={Boolean(problem)} {...secrecy} {...props} />
        </Labelled>
    );
}

export function SearchInput({ label, value, onChangeText, ...props }) {
    const { t } = useTranslation();
    const clear = (
        <IconButton
            icon="close-circle"
            color="muted"
            label={t('actions.clearSearch')}
            onPress={() => onChangeText('')}
        />
    );
    return (
        <InputBox
            icon="search"
            label={label}
            placeholder={label}
            value={value}
            onChangeText={onChangeText}
            autoCorrect={false}
            autoCapitalize="none"
            enterKeyHint="search"
            trailing={value ? clear : null}
            {...props}
        />
    );
}
