import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { Fill, IconButton, Photo, Row, Text } from '../ui';
import { styles } from './styles/Portfolio.styles';

// Leaves a vertical drag to the page.
const sidewaysOnly = (gesture) => gesture.activeOffsetX([-10, 10]);

export function Portfolio({ items }) {
    const { t } = useTranslation();
    const carousel = useRef(null);
    const [width, setWidth] = useState(0);
    const [shown, setShown] = useState(0);
    const labelOf = (index) => t('showcase.photoOf', { number: index + 1, total: items.length });
    return (
        <View
            style={styles.gallery}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
            {width > 0 && (
                <Carousel
                    ref={carousel}
                    data={items}
                    loop={false}
                    style={{ width, height: width * 0.7 }}
                    onSnapToItem={setShown}
                    onConfigurePanGesture={sidewaysOnly}
                    renderItem={({ item, index }) => (
                        <Photo
                            url={item.mediaUrl}
                            label={item.caption || labelOf(index)}
                            contentFit="contain"
                            style={styles.photo}
                        />
                    )}
                />
            )}
            <Row>
                <IconButton
                    icon="chevron-back"
                    variant="filled"
                    label={t('profile.previousPhoto')}
                    disabled={shown === 0}
                    onPress={() => carousel.current?.prev()}
                />
                <Fill>
                    <Text variant="caption" style={styles.caption}>
                        {labelOf(shown)}
                    </Text>
                </Fill>
                <IconButton
                    icon="chevron-forward"
                    variant="filled"
                    label={t('profile.nextPhoto')}
                    disabled={shown >= items.length - 1}
                    onPress={() => carousel.current?.next()}
                />
            </Row>
            {items[shown]?.caption ? (
                <Text style={styles.caption}>{items[shown].caption}</Text>
            ) : null}
        </View>
    );
}
