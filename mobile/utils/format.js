import { shownRating } from '@expert-market/domain/profiles';
import dayjs from 'dayjs';
import 'dayjs/locale/fr';
import 'dayjs/locale/sw';
import i18n from '../locales/i18n';

const AGE_UNITS = ['year', 'month', 'day', 'hour', 'minute'];

const numberFormats = new Map();

function formatNumber(language, value, options) {
    const key = language + JSON.stringify(options);
    if (!numberFormats.has(key)) numberFormats.set(key, new Intl.NumberFormat(language, options));
    // French groups digits with U+202F, which Space Mono lacks.
    return numberFormats.get(key).format(value).replaceAll('\u202f', '\u00a0');
}

const decimals = (count) => ({ minimumFractionDigits: count, maximumFractionDigits: count });

const MAGNITUDES = [
    [1e9, 'G'],
    [1e6, 'M'],
    [1e3, 'k'],
];

// Hermes has no compact notation on iOS.
function formatShort(language, value, options) {
    const near = value < 1000 ? value : Number(value.toPrecision(2));
    const [unit, suffix] = MAGNITUDES.find(([size]) => near >= size) ?? [1, ''];
    const digits = decimals(Number.isInteger(near / unit) ? 0 : suffix ? 1 : 2);
    const text = formatNumber(language, near / unit, { ...options, ...digits });
    return text.replace(/\d(?!.*\d)/, `$&${suffix}`);
}

function createFormatter(language) {
    const t = i18n.getFixedT(language);
    const moment = (time) => dayjs(time).locale(language);
    const cents = (value) => decimals(Number.isInteger(value) ? 0 : 2);
    const money = (value, currency) =>
        formatNumber(language, value, { style: 'currency', currency, ...cents(value) });

    return {
        money,
        number: (value) => formatNumber(language, value, { maximumFractionDigits: 2 }),
        rating: (average) => formatNumber(language, shownRating(average), decimals(1)),
        distance: (km) => `${formatNumber(language, km, { maximumFractionDigits: 1 })}\u00a0km`,
        /** A round length on a map, in metres when it is under a kilometre. */
        length: (km) =>
            `${formatNumber(language, km < 1 ? km * 1000 : km, decimals(0))}\u00a0${km < 1 ? 'm' : 'km'}`,
        shortNumber: (value) => formatShort(language, value),
        shortMoney: (value, currency) =>
            formatShort(language, value, { style: 'currency', currency }),
        age(time) {
            const since = (unit) => dayjs().diff(time, unit);
            const unit = AGE_UNITS.find((candidate) => since(candidate) >= 1);
            return unit ? t(`age.${unit}`, { count: since(unit) }) : t('age.now');
        },
        date: (time) => moment(time).format('D MMM YYYY'),
        time: (time) => moment(time).format('HH:mm'),
        /** Either bound may be null; with both null the result is null. */
        priceRange(min, max, currency) {
            if ((min ?? max ?? null) === null) return null;
            if (min === max) return money(min, currency);
            if ((max ?? null) === null) return t('price.from', { price: money(min, currency) });
            if ((min ?? null) === null) return t('price.upTo', { price: money(max, currency) });
            const bare = (value) => formatNumber(language, value, cents(value));
            const leadsWithDigit = /^\d/.test(money(min, currency));
            return leadsWithDigit
                ? `${bare(min)}–${money(max, currency)}`
                : `${money(min, currency)}–${bare(max)}`;
        },
        /** Activity is published by the day, in UTC. */
        lastActive(time) {
            const days = Math.floor((Date.now() - Date.parse(time)) / 86_400_000);
            if (days < 1) return t('active.today');
            if (days < 7) return t('active.thisWeek');
            return days < 31 ? t('active.thisMonth') : t('active.earlier');
        },
    };
}

const formatters = {};

export const formatterFor = (language) => (formatters[language] ??= createFormatter(language));
