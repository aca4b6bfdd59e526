import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styles } from './styles/ExpandableText.styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHOWN_WHOLE = 260;
const OPENING = /^.{0,180}/su;

/** What someone wrote. A long text shows its opening until the rest is asked for. */
export function ExpandableText({ children: text }) {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);
    if (!text) return null;
    if (text.length <= SHOWN_WHOLE) return <Text>{text}</Text>;
    const label = isOpen ? t('actions.showLess') : t('actions.readMore');
    return (
        <View>
            <Text>{isOpen ? text : `${text.match(OPENING)[0].trimEnd()}…`}</Text>
            <Touchable
                label={label}
                aria-expanded={isOpen}
                style={styles.toggle}
                onPress={() => setOpen(!isOpen)}
            >
                <Text variant="label" color="primary">
                    {label}
                </Text>
            </Touchable>
        </View>
    );
}
