import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DocumentLink, VideoView } from '../media';
import { Stars } from '../reviews/Stars';
import { Photo, Text } from '../ui';
import { styles } from './styles/ReportedContent.styles';

function ReportedFile({ file }) {
    const { t } = useTranslation();
    const { kind, url, width, height } = file;
    if (kind === 'video') return <VideoView url={url} width={width} height={height} />;
    if (kind !== 'photo') return <DocumentLink url={url} label={t('moderation.openFile')} />;
    return (
        <Photo url={url} label={t('moderation.photo')} contentFit="contain" style={styles.photo} />
    );
}

export function ReportedContent({ content }) {
    const { t } = useTranslation();
    if (!content) return <Text color="muted">{t('moderation.gone')}</Text>;
    const { title, text, stars, media } = content;
    return (
        <View style={styles.quote}>
            {title ? <Text variant="label">{title}</Text> : null}
            {stars ? <Stars count={stars} /> : null}
            {text ? <Text>{text}</Text> : null}
            {media.map((file) => (
                <ReportedFile key={file.id} file={file} />
            ))}
        </View>
    );
}
