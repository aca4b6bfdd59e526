import { Icon } from './Icon';
import { styles } from './styles/IconButton.styles';
import { Touchable } from './Touchable';

const INK = {
    plain: 'body',
    filled: 'heading',
    floating: 'heading',
    primary: 'white',
    onDark: 'white',
};

export function IconButton({ icon, variant = 'plain', color, style, children, ...props }) {
    return (
        <Touchable style={[styles.disc, styles[variant], style]} {...props}>
            <Icon name={icon} size={22} color={color ?? INK[variant]} />
            {children}
        </Touchable>
    );
}
