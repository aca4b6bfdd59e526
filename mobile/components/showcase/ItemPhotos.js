import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { PhotoViewer } from '../media';
import { Photo, Touchable } from '../ui';
import { styles } from './styles/ItemPhotos.styles';

/** One large photo, and thumbnails to choose it by. The chosen one loads in full over its thumbnail. */
export function ItemPhotos({ photos, thumbnails }) {
    const { t } = useTranslation();
    const [chosen, setChosen] = useState(0);
    const [isOpen, setOpen] = useState(false);
    const shown = Math.min(chosen, photos.length - 1);
    const labelOf = (index) => t('showcase.photoOf', { number: index + 1, total: photos.length });
    return (
        <View style={styles.photos}>
            <Touchable label={t('media.openPhoto')} onPress={() => setOpen(true)}>
                <Photo url={thumbnails[shown]} contentFit="contain" style={styles.large} />
                <Photo
                    url={photos[shown]}
                    label={labelOf(shown)}
                    contentFit="contain"
                    style={styles.sharp}
                />
            </Touchable>
            {isOpen && (
                <PhotoViewer
                    url={photos[shown]}
                    thumbnailUrl={thumbnails[shown]}
                    title={labelOf(shown)}
                    onClose={() => setOpen(false)}
                />
            )}
            {photos.length > 1 && (
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    role="radiogroup"
                    aria-label={t('showcase.photos')}
                >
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
                </ScrollView>
            )}
        </View>
    );
}
