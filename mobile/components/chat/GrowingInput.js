import { TextInput } from 'react-native';
import { styles } from './styles/Composer.styles';

export const GrowingInput = ({ style, ...props }) => (
    <TextInput multiline style={[style, styles.input]} {...props} />
);
