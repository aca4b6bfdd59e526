import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui';

export function EmptyView() {
    return <EmptyState title={useTranslation().t('map.count.none')} />;
}
