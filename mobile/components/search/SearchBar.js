import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '../ui';
import { SearchPanel } from './SearchPanel';
import { styles } from './styles/SearchBar.styles';

/** Shows the words being searched. A tap opens the panel, which leads to words, a category or a place. */
export function SearchBar({ words, onWords, ...choices }) {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);
    return (
        <View style={styles.bar}>
            <Touchable
                label={words ? t('search.current', { words }) : t('search.placeholder')}
                style={styles.opener}
                onPress={() => setOpen(true)}
            >
                <Icon name="search" color="primary" />
                <Text color={words ? 'heading' : 'muted'} numberOfLines={1} style={styles.words}>
                    {words || t('search.placeholder')}
                </Text>
            </Touchable>
            {words ? (
                <IconButton
                    icon="close-circle"
                    color="muted"
                    label={t('actions.clearSearch')}
                    onPress={() => onWords('')}
                />
            ) : null}
            {isOpen && (
                <SearchPanel
                    words={words ?? ''}
                    onWords={onWords}
                    onClose={() => setOpen(false)}
                    {...choices}
                />
            )}
        </View>
    );
}
