import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../../components/ui';

export default function MapTab() {
    return <TabScreen title={useTranslation().t('tabs.index')} />;
}
