import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Button, Fill, IconButton, Row } from '../ui';

/** "YYYY-MM-DD" on the phone's own calendar; today if no date is given. */
export const dayOf = (date) => dayjs(date).format('YYYY-MM-DD');

/** The props that both phones' pickers share. */
export const pickerProps = (day, onPick) => ({
    mode: 'date',
    value: dayjs(day ?? undefined).toDate(),
    minimumDate: dayjs().startOf('day').toDate(),
    onChange: ({ type }, date) => type === 'set' && onPick(dayOf(date)),
});

export function DateButton({ label, value, onPress, onClear }) {
    const { t } = useTranslation();
    const format = useFormat();
    return (
        <Row>
            <Fill>
                <Button
                    variant="secondary"
                    icon="calendar-outline"
                    label={value ? format.date(value) : t('jobs.chooseDate')}
                    accessibilityHint={label}
                    onPress={onPress}
                />
            </Fill>
            {value && (
                <IconButton
                    icon="close"
                    variant="filled"
                    label={t('jobs.clearDate')}
                    onPress={onClear}
                />
            )}
        </Row>
    );
}
