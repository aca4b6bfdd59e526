import { ScrollView, View } from 'react-native';
import { Icon } from './Icon';
import { styles } from './styles/Chip.styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

const STATE_BY_ROLE = { checkbox: 'aria-checked', radio: 'aria-checked', tab: 'aria-selected' };

/** A pill. `role` is "button", "checkbox", "radio" or "tab"; `text` shows in place of the label. */
export function Chip({
    label,
    text = label,
    icon,
    trailingIcon,
    count,
    isSelected = false,
    role = 'button',
    ...props
}) {
    const ink = isSelected ? 'white' : 'body';
    const state = STATE_BY_ROLE[role] && { [STATE_BY_ROLE[role]]: isSelected };
    return (
        <Touchable
            label={count === undefined ? label : `${label}, ${count}`}
            role={role}
            {...state}
            {...props}
        >
            <View style={[styles.pill, isSelected && styles.selected]}>
                {icon && <Icon name={icon} size={16} color={isSelected ? ink : 'primary'} />}
                <Text variant="tag" color={ink} numberOfLines={1} style={styles.text}>
                    {text}
                </Text>
                {count !== undefined && (
                    <Text variant="figure" color={isSelected ? ink : 'muted'} style={styles.count}>
                        {count}
                    </Text>
                )}
                {trailingIcon && <Icon name={trailingIcon} size={16} color={ink} />}
            </View>
        </Touchable>
    );
}

export function ChipGroup({ style, ...props }) {
    return <View style={[styles.group, style]} {...props} />;
}

/** One choice among `options` of `{ value, label, icon }`. As tabs they scroll sideways; else they wrap. */
export function ChoiceChips({ label, options, value, onChange, asTabs, style }) {
    const chips = options.map(({ value: option, ...chip }) => (
        <Chip
            key={String(option)}
            role={asTabs ? 'tab' : 'radio'}
            isSelected={option === value}
            onPress={() => onChange(option)}
            {...chip}
        />
    ));
    if (!asTabs)
        return (
            <ChipGroup role="radiogroup" aria-label={label} style={style}>
                {chips}
            </ChipGroup>
        );
    return (
        <ScrollView
            horizontal
            role="tablist"
            aria-label={label}
            showsHorizontalScrollIndicator={false}
            style={styles.scroller}
            contentContainerStyle={[styles.tabs, style]}
        >
            {chips}
        </ScrollView>
    );
}
