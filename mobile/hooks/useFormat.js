import { useTranslation } from 'react-i18next';
import { formatterFor } from '../utils/format';

export const useLanguage = () => useTranslation().i18n.language;
export const useFormat = () => formatterFor(useLanguage());
