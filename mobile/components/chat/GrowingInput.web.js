import { TextInput } from 'react-native';
import { styles } from './styles/Composer.styles';

/** With a real keyboard Enter sends, and Shift+Enter starts a new line. */
const sendOnEnter = (send) => (event) => {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || !matchMedia('(pointer: fine)').matches)
        return;
    event.preventDefault();
    send();
};

// Unlike a phone's input, a text area starts two rows high and has to be told to grow.
export const GrowingInput = ({ style, onEnter, ...props }) => (
    <TextInput
        multiline
        rows={1}
        style={[style, styles.input, { fieldSizing: 'content' }]}
        onKeyPress={sendOnEnter(onEnter)}
        {...props}
    />
);
