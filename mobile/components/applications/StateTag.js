import { useTranslation } from 'react-i18next';
import { Tag } from '../ui';

export const STATE_TONES = {
    submitted: 'info',
    shortlisted: 'waiting',
    rejected: 'bad',
    hired: 'good',
    withdrawn: 'neutral',
};

export function StateTag({ state }) {
    const { t } = useTranslation();
    return <Tag tone={STATE_TONES[state]} label={t(`applications.states.${state}`)} />;
}
