import { View } from 'react-native';
import { disc } from '../../constants/theme';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { styles } from './styles/Avatar.styles';
import { Text } from './Text';

const initialsOf = (name) =>
    name
        .split(/\s+/, 2)
        .map((word) => [...word][0])
        .join('')
        .toUpperCase();

/** The initials stay underneath, so they show while the photo loads or if it cannot. */
export function Avatar({ name, url, size = 50, style }) {
    return (
        <View aria-hidden style={[disc(size), styles.avatar, style]}>
            {name ? (
                <Text
                    variant="label"
                    color="primaryInk"
                    allowFontScaling={false}
                    style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
                >
                    {initialsOf(name)}
                </Text>
            ) : (
                <Icon name="person" size={size / 2} color="muted" />
            )}
            {url ? <Photo url={url} style={styles.photo} /> : null}
        </View>
    );
}
