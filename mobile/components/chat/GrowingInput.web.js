import { TextInput } from 'react-native';
import { styles } from './styles/Composer.styles';

// Unlike a phone's input, a text area starts two rows high and has to be told to grow.
export const GrowingInput = ({ style, ...props }) => (
    <TextInput
        multiline
        rows={1}
        style={[style, styles.input, { fieldSizing: 'content' }]}
        {...props}
    />
);
