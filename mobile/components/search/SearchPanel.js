import { MAX_SEARCH_LENGTH } from '@expert-market/domain/filterQuery';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { MIN_SEARCH_LENGTH } from '../location/usePlaces';
import { Fill, IconButton, Row, SearchInput } from '../ui';
import { styles } from './styles/SearchBar.styles';
import { Suggestions } from './Suggestions';
import { useRecentSearches } from './useRecentSearches';

/** The search box and its suggestions, over everything else. Any choice closes it. */
export function SearchPanel({ words, onWords, onCategory, onPlace, onClose }) {
    const { t } = useTranslation();
    const input = useRef(null);
    const [typed, setTyped] = useState(words);
    const { recent, remember, forgetAll } = useRecentSearches();

    const closing = (choose) => (choice) => {
        onClose();
        choose(choice);
    };

    function search(text) {
        if (text !== '' && text.length < MIN_SEARCH_LENGTH) return;
        if (text !== '') remember(text);
        closing(onWords)(text);
    }

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={t('search.title')}
            onRequestClose={onClose}
            // Android ignores autoFocus until the modal's window is up.
            onShow={() => input.current?.focus()}
        >
            <SafeAreaProvider style={styles.scrim}>
                <KeyboardAvoidingView behavior="padding" style={styles.layer}>
                    <SafeAreaView style={styles.layer}>
                        <Pressable
                            aria-hidden
                            tabIndex={-1}
                            style={styles.outside}
                            onPress={onClose}
                        />
                        <View style={styles.panel}>
                            <Row>
                                <Fill>
                                    <SearchInput
                                        ref={input}
                                        autoFocus
                                        label={t('search.placeholder')}
                                        maxLength={MAX_SEARCH_LENGTH}
                                        value={typed}
                                        style={styles.input}
                                        submitBehavior="submit"
                                        blurOnSubmit={false}
                                        onChangeText={setTyped}
                                        onSubmitEditing={() => search(typed.trim())}
                                    />
                                </Fill>
                                <IconButton
                                    icon="close"
                                    variant="floating"
                                    label={t('actions.close')}
                                    style={styles.close}
                                    onPress={onClose}
                                />
                            </Row>
                            <ScrollView
                                keyboardShouldPersistTaps="handled"
                                style={styles.dropdown}
                                contentContainerStyle={styles.suggestions}
                            >
                                <Suggestions
                                    words={typed.trim()}
                                    recent={recent}
                                    onForget={forgetAll}
                                    onWords={search}
                                    onCategory={closing(onCategory)}
                                    onPlace={closing(onPlace)}
                                />
                            </ScrollView>
                        </View>
                    </SafeAreaView>
                </KeyboardAvoidingView>
            </SafeAreaProvider>
        </Modal>
    );
}
