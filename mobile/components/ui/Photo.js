import { Image } from 'expo-image';
import { useMediaSource } from '../../hooks/useMediaSource';
import { styles } from './styles/Photo.styles';

/** A picture from our server or the device. With no `label` it is decoration. */
export function Photo({ url, label = '', style, ...props }) {
    const source = useMediaSource(url);
    return (
        <Image
            source={source}
            recyclingKey={url}
            accessibilityLabel={label}
            alt={label}
            style={[styles.photo, style]}
            {...props}
        />
    );
}
