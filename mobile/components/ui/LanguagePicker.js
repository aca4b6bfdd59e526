import { useTranslation } from 'react-i18next';
import { chooseLanguage } from '../../stores/language';
import { ChoiceChips } from './Chip';

// Each in its own language, so that it can be found from any other.
const OPTIONS = [
    { value: 'en', label: 'English' },
    { value: 'fr', label: 'Français' },
    { value: 'sw', label: 'Kiswahili' },
];

export function LanguagePicker({ style }) {
    const { t, i18n } = useTranslation();
    return (
        <ChoiceChips
            label={t('form.language')}
            options={OPTIONS}
            value={i18n.language}
            onChange={chooseLanguage}
            style={style}
        />
    );
}
