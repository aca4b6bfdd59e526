import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo, Row, Touchable } from '../ui';
import { styles } from './styles/ItemPhotos.styles';

/** One large photo, and thumbnails to choose it by. Only what is chosen loads in full. */
export function ItemPhotos({ photos, thumbnails }) {
    const { t } = useTranslation();
    const [chosen, setChosen] = useState(0);
    const shown = Math.min(chosen, photos.length - 1);
    const labelOf = (index) => t('showcase.photoOf', { number: index + 1, total: photos.length });
    return (
        <View style={styles.photos}>
            <Photo
                url={photos[shown]}
                label={labelOf(shown)}
                contentFit="contain"
                style={styles.large}
            />
            {photos.length > 1 && (
                <Row wraps role="radiogroup" aria-label={t('showcase.photos')}>
                    {thumbnails.map((url, index) => (
                        <Touchable
                            key={url}
                            role="radio"
                            label={labelOf(index)}
                            aria-checked={index === shown}
                            style={[styles.choice, index === shown && styles.chosen]}
                            onPress={() => setChosen(index)}
                        >
                            <Photo url={url} style={styles.thumbnail} />
                        </Touchable>
                    ))}
                </Row>
            )}
        </View>
    );
}
