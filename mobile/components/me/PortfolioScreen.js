import { MAX_PORTFOLIO_ITEMS, portfolioList } from '@expert-market/domain/profileSections';
import { useTranslation } from 'react-i18next';
import { TextField, useField } from '../form';
import { PhotosField } from '../media';
import { Fill, Photo, Row } from '../ui';
import { SectionScreen } from './SectionScreen';
import { styles } from './styles/PortfolioScreen.styles';

function Photos({ form }) {
    const { t } = useTranslation();
    const { value: items, onChange } = useField(form, 'items');
    const photos = items.map(({ mediaId, mediaUrl, thumbnailUrl }) => ({
        id: mediaId,
        url: mediaUrl,
        thumbnailUrl,
    }));
    function changePhotos(uploads) {
        const captionOf = (id) =>
            form.getValues('items').find(({ mediaId }) => mediaId === id)?.caption ?? null;
        onChange(
            uploads.map(({ id, url, thumbnailUrl }) => ({
                mediaId: id,
                mediaUrl: url,
                thumbnailUrl,
                caption: captionOf(id),
            })),
        );
    }
    return (
        <>
            <PhotosField
                label={t('showcase.photos')}
                purpose="portfolio"
                max={MAX_PORTFOLIO_ITEMS}
                value={photos}
                onChange={changePhotos}
                onBusyChange={form.setUploading}
            />
            {photos.map(({ id, url, thumbnailUrl }, index) => (
                <Row key={`${index} ${id}`} alignsTop gap="md">
                    <Photo url={thumbnailUrl ?? url} style={styles.thumbnail} />
                    <Fill>
                        <TextField
                            form={form}
                            name={`items.${index}.caption`}
                            label={t('me.caption', { number: index + 1 })}
                        />
                    </Fill>
                </Row>
            ))}
        </>
    );
}

export const PortfolioScreen = () => (
    <SectionScreen section="portfolio" schema={portfolioList} Fields={Photos} />
);
