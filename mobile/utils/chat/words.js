import dayjs from 'dayjs';

export function describeDay(time, t, format) {
    if (dayjs().isSame(time, 'day')) return t('chat.today');
    return dayjs().subtract(1, 'day').isSame(time, 'day') ? t('chat.yesterday') : format.date(time);
}

export const nameOf = (partner, t) =>
    partner.isDeleted ? t('person.deleted') : partner.displayName;

export function clockOf(milliseconds) {
    const seconds = Math.round(milliseconds / 1000);
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
