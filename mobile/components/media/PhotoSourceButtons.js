import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

const ICONS = { gallery: 'images', camera: 'camera' };

/** Both are in view, with no sheet between: iOS cannot open a picker while a sheet is closing. */
export function PhotoSourceButtons({ onChoose, ...look }) {
    const { t } = useTranslation();
    return Object.entries(ICONS).map(([source, icon]) => (
        <Button
            key={source}
            icon={icon}
            label={t(`media.sources.${source}`)}
            onPress={() => onChoose(source)}
            {...look}
        />
    ));
}
