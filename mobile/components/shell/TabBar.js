import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTabBadges } from '../../stores/tabBadges';
import { CountBadge, Icon, Text, Touchable } from '../ui';
import { styles } from './styles/TabBar.styles';

const ICONS = {
    index: 'map',
    boards: 'grid',
    chats: 'chatbubbles',
    notifications: 'notifications',
    me: 'person',
};
export const TAB_NAMES = Object.keys(ICONS);

function Tab({ name, isActive, onPress }) {
    const { t } = useTranslation();
    const unread = useTabBadges((badges) => badges[name]);
    const tab = t(`tabs.${name}`);
    const ink = isActive ? 'white' : 'onNavy';
    return (
        <Touchable
            role="tab"
            aria-selected={isActive}
            label={unread ? t('tabs.withUnread', { tab, unread }) : tab}
            style={styles.tab}
            onPress={onPress}
        >
            <View style={[styles.iconDisc, isActive && styles.activeDisc]}>
                <Icon
                    name={isActive ? ICONS[name] : `${ICONS[name]}-outline`}
                    size={22}
                    color={ink}
                />
                <CountBadge isUrgent count={unread} style={styles.badge} />
            </View>
            <Text
                variant="caption"
                color={ink}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
            >
                {tab}
            </Text>
        </Touchable>
    );
}

export function TabBar({ state, navigation, insets }) {
    return (
        <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
            <View role="tablist" style={styles.tabs}>
                {state.routes.map(({ key, name, params }, index) => (
                    <Tab
                        key={key}
                        name={name}
                        isActive={index === state.index}
                        onPress={() => navigation.navigate(name, params)}
                    />
                ))}
            </View>
        </View>
    );
}
