import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../hooks/useCatalog';
import { showError } from '../../stores/feedback';
import { Icon, Menu, MenuRow } from '../ui';

const ICONS = {
    terms: 'document-text-outline',
    privacy: 'shield-outline',
    contact: 'help-buoy-outline',
};

/** The links that the operator has set, of these `kinds`. */
export function OperatorLinks({ kinds = Object.keys(ICONS) }) {
    const { t } = useTranslation();
    const { links = {} } = useCatalog();
    const offered = kinds.filter((kind) => links[kind]);
    if (offered.length === 0) return null;
    return (
        <Menu>
            {offered.map((kind) => (
                <MenuRow
                    key={kind}
                    role="link"
                    icon={ICONS[kind]}
                    label={t(`settings.links.${kind}`)}
                    trailing={<Icon name="open-outline" size={18} color="muted" />}
                    onPress={() => openURL(links[kind]).catch(showError)}
                />
            ))}
        </Menu>
    );
}
