import { Image } from 'expo-image';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Content, Row, Text, useStatusBar } from '../ui';
import { styles } from './styles/HeroPage.styles';

// Below this the heading shrinks, so that the form and its button are in sight.
const SHORT_WINDOW = 700;

/** The dark page with a white card that frames everything before the map. */
export function HeroPage({ title, subtitle, above, children }) {
    const insets = useSafeAreaInsets();
    const isShort = useWindowDimensions().height < SHORT_WINDOW;
    useStatusBar('light');
    return (
        <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
            <Image
                source={require('../../assets/welcome.webp')}
                alt=""
                accessibilityLabel=""
                style={styles.backdrop}
            />
            <Content style={[styles.content, isShort && styles.shortContent]}>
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
                    <Text variant={isShort ? 'title' : 'display'} color="white" role="heading">
                        {title}
                    </Text>
                    {subtitle && (
                        <Text variant={isShort ? 'caption' : 'body'} color="line">
                            {subtitle}
                        </Text>
                    )}
                </View>
                {above}
                <View style={styles.card}>{children}</View>
            </Content>
        </View>
    );
}
