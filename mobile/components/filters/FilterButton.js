import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasActiveFilters } from '../../utils/filters/draft';
import { IconButton } from '../ui';
import { styles } from './styles/FilterButton.styles';

export function FilterButton({ filters, onPress }) {
    const { t } = useTranslation();
    const isActive = hasActiveFilters(filters);
    return (
        <IconButton
            icon="options"
            variant="floating"
            color="primary"
            label={isActive ? t('filters.titleActive') : t('filters.title')}
            style={styles.button}
            onPress={onPress}
        >
            {isActive && <View testID="filter-dot" style={styles.dot} />}
        </IconButton>
    );
}
