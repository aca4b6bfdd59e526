import { useTranslation } from 'react-i18next';
import { Button, Row } from '../ui';
import { styles } from './styles/PhotoSourceButtons.styles';

const ICONS = { gallery: 'images', camera: 'camera' };

/** Both are in view, with no sheet between: iOS cannot open a picker while a sheet is closing. */
export function PhotoSourceButtons({ onChoose, disabled }) {
    const { t } = useTranslation();
    return (
        <Row wraps style={styles.buttons}>
            {Object.entries(ICONS).map(([source, icon]) => (
                <Button
                    key={source}
                    variant="tinted"
                    icon={icon}
                    label={t(`media.sources.${source}`)}
                    disabled={disabled}
                    style={styles.button}
                    onPress={() => onChoose(source)}
                />
            ))}
        </Row>
    );
}
