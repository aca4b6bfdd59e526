import { Linking } from 'react-native';
import { showError } from '../../stores/feedback';
import { splitAtLinks } from '../../utils/chat/links';
import { Text } from '../ui';
import { styles } from './styles/Bubble.styles';

const follow = (href) => Linking.openURL(href).catch(() => showError({ code: 'NO_APP_FOR_LINK' }));

/** A message's words, in which web addresses and phone numbers can be tapped. */
export function MessageText({ ink, children }) {
    return (
        <Text selectable color={ink} style={styles.words}>
            {splitAtLinks(children).map(({ text, href }, index) =>
                href ? (
                    <Text
                        key={index}
                        role="link"
                        color={ink}
                        style={styles.link}
                        onPress={() => follow(href)}
                    >
                        {text}
                    </Text>
                ) : (
                    text
                ),
            )}
        </Text>
    );
}
