import { TextInput } from 'react-native';
import { styles } from './styles/Composer.styles';

// On a phone, Enter starts a new line.
export const GrowingInput = ({ style, onEnter: _onEnter, ...props }) => (
    <TextInput multiline style={[style, styles.input]} {...props} />
);
