import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePrice } from '../../hooks/useCatalog';
import { Text } from './Text';

/** A price or range (`min`, `max`, `currency`), with its rough conversion underneath. */
export function Price({ variant = 'figure', style, ...range }) {
    const { t } = useTranslation();
    const { price, approximately } = usePrice(range);
    return (
        <View style={style}>
            <Text variant={price ? variant : 'caption'} color={price && 'heading'}>
                {price ?? t('price.none')}
            </Text>
            {approximately && <Text variant="caption">{approximately}</Text>}
        </View>
    );
}
