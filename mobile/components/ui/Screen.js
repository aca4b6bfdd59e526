import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useFocusEffect } from 'expo-router';
import { setStatusBarStyle } from 'expo-status-bar';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gradients } from '../../constants/theme';
import { goBack } from '../../utils/navigation';
import { IconButton } from './IconButton';
import { styles } from './styles/Screen.styles';
import { Text } from './Text';

const ROOM_ABOVE_KEYBOARD = 110;

export function useStatusBar(style) {
    useFocusEffect(useCallback(() => setStatusBarStyle(style), [style]));
}

export function HeaderArt({ style, children }) {
    return (
        <View style={[styles.art, style]}>
            <Image
                source={require('../../assets/header.webp')}
                alt=""
                accessibilityLabel=""
                style={styles.artLayer}
            />
            <LinearGradient colors={gradients.veil} style={styles.artLayer} />
            {children}
        </View>
    );
}

/** A tab's page, under the picture strip. `actions` are IconButtons of the "onDark" variant. */
export function TabScreen({ title, actions, children }) {
    const insets = useSafeAreaInsets();
    useStatusBar('light');
    return (
        <View style={styles.page}>
            <HeaderArt style={{ paddingTop: insets.top }}>
                <View style={styles.strip}>
                    <Text variant="pageTitle" role="heading" numberOfLines={1} style={styles.title}>
                        {title}
                    </Text>
                    {actions}
                </View>
            </HeaderArt>
            {children}
        </View>
    );
}

/** A page stacked over the tabs. `heading` replaces the plain title; `footer` rides the keyboard. */
export function Screen({ title, heading, actions, footer, children }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    useStatusBar('dark');
    return (
        <View style={[styles.page, { paddingBottom: insets.bottom }]}>
            <View style={[styles.bar, { paddingTop: insets.top }]}>
                <View style={styles.barContent}>
                    <IconButton
                        icon="arrow-back"
                        variant="filled"
                        label={t('actions.back')}
                        onPress={goBack}
                    />
                    {heading ?? (
                        <Text
                            variant="heading"
                            role="heading"
                            numberOfLines={2}
                            style={styles.title}
                        >
                            {title}
                        </Text>
                    )}
                    {actions}
                </View>
            </View>
            <View style={styles.page}>{children}</View>
            {footer && (
                <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
                    <View style={styles.footerContent}>{footer}</View>
                </KeyboardStickyView>
            )}
        </View>
    );
}

/** A page's scrolling column, which keeps the focused field above the keyboard. */
export function Content({ style, ...props }) {
    return (
        <KeyboardAwareScrollView
            bottomOffset={ROOM_ABOVE_KEYBOARD}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, style]}
            {...props}
        />
    );
}
