import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLateCode } from '../../hooks/useLateCode';
import { Fill, IconButton, Photo, Row, Text } from '../ui';
import { styles } from './styles/Portfolio.styles';

const loadCarousel = () => import('react-native-reanimated-carousel');

// Leaves a vertical drag to the page.
const sidewaysOnly = (gesture) => gesture.activeOffsetX([-10, 10]);

export function Portfolio({ items }) {
    const { t } = useTranslation();
    const Carousel = useLateCode(loadCarousel)?.Carousel;
    const carousel = useRef(null);
    const [width, setWidth] = useState(0);
    const [shown, setShown] = useState(0);
    const labelOf = (index) => t('showcase.photoOf', { number: index + 1, total: items.length });
    const frame = { width, height: width * 0.7 };
    const photo = ({ item, index }) => (
        <Photo
            url={item.mediaUrl}
            label={item.caption || labelOf(index)}
            contentFit="contain"
            style={styles.photo}
        />
    );
    return (
        <View
            style={styles.gallery}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
            {!Carousel && <View style={frame}>{photo({ item: items[0], index: 0 })}</View>}
            {Carousel && width > 0 && (
                <Carousel
                    ref={carousel}
                    data={items}
                    loop={false}
                    style={frame}
                    onSnapToItem={setShown}
                    onConfigurePanGesture={sidewaysOnly}
                    renderItem={photo}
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
                    disabled={!Carousel || shown >= items.length - 1}
                    onPress={() => carousel.current?.next()}
                />
            </Row>
            {items[shown]?.caption ? (
                <Text style={styles.caption}>{items[shown].caption}</Text>
            ) : null}
        </View>
    );
}
