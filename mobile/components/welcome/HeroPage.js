import { Image } from 'expo-image';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Content, Row, Text, useStatusBar } from '../ui';
import { styles } from './styles/HeroPage.styles';

/** The dark page with a white card that frames everything before the map. */
export function HeroPage({ title, subtitle, above, children }) {
    const insets = useSafeAreaInsets();
    useStatusBar('light');
    return (
        <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
            <Image
                source={require('../../assets/welcome.webp')}
                alt=""
                accessibilityLabel=""
                style={styles.backdrop}
            />
            <Content style={styles.content}>
                <Row gap="md">
                    <Image
                        source={require('../../assets/logo.png')}
                        alt=""
                        accessibilityLabel=""
                        style={styles.logo}
                    />
                    <Text variant="pageTitle">Expert Market</Text>
                </Row>
                <View style={styles.words}>
                    <Text variant="display" color="white" role="heading" style={styles.title}>
                        {title}
                    </Text>
                    <Text color="line">{subtitle}</Text>
                </View>
                {above}
                <View style={styles.card}>{children}</View>
            </Content>
        </View>
    );
}
