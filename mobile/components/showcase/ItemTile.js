import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Card, Photo, Price, Tag, Text } from '../ui';
import { styles } from './styles/ItemTile.styles';

// In a tile on the narrowest phone. A longer price is set in smaller type.
const FIGURES_THAT_FIT = 13;

/** The props that make a PagedList a grid of tiles. */
export const TILE_GRID = { numColumns: 2, columnWrapperStyle: styles.columns };

export function ItemTile({ item, currency }) {
    const { t } = useTranslation();
    const format = useFormat();
    const { price, cityName, distanceKm } = item;
    const place = [cityName, distanceKm >= 1 && format.distance(distanceKm)]
        .filter(Boolean)
        .join(' · ');
    const hidden = item.state === 'hidden' && t('showcase.hidden');
    const amount = format.priceRange(price, price, item.currency);
    const spoken = [item.title, hidden, amount, place];
    return (
        <View style={styles.cell}>
            <Card
                label={spoken.filter(Boolean).join(', ')}
                style={styles.tile}
                onPress={() => router.push(`/showcase/${item.id}`)}
            >
                <Photo url={item.thumbnails[0]} style={styles.photo} />
                <View style={styles.words}>
                    {hidden && <Tag tone="neutral" icon="eye-off" label={hidden} />}
                    <Text variant="label" numberOfLines={2}>
                        {item.title}
                    </Text>
                    <Price
                        min={price}
                        max={price}
                        currency={item.currency}
                        shownIn={currency}
                        variant={amount?.length > FIGURES_THAT_FIT ? 'tag' : 'figure'}
                    />
                    <Text variant="caption" numberOfLines={2}>
                        {place}
                    </Text>
                </View>
            </Card>
        </View>
    );
}
