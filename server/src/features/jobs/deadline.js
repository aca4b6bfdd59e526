const STEP_MS = 15 * 60 * 1000;
const STEPS_PER_DAY = 96;

/**
 * The instant at which a day is over in a time zone. It is searched for, since clocks may change
 * at midnight itself; every zone's offset is a whole number of quarter hours.
 */
export function endOfDay(day, timeZone) {
    const isoDay = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short' });
    let during = Date.parse(day) / STEP_MS;
    let after = during + 2 * STEPS_PER_DAY;
    while (after - during > 1) {
        const middle = Math.floor((during + after) / 2);
        if (isoDay.format(middle * STEP_MS) > day) after = middle;
        else during = middle;
    }
    return new Date(after * STEP_MS).toISOString();
}

export const isPast = (closesAt) => closesAt !== null && closesAt <= new Date().toISOString();
