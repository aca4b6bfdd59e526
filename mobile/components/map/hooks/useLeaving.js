import { useEffect, useState } from 'react';
import { FADE_MS } from '../../../constants/mapTheme';

/** The items, told apart by `id`, that have just left the list and are still fading out. */
export function useLeaving(items) {
    const [seen, setSeen] = useState({ items, leaving: [] });
    if (seen.items !== items) {
        const present = new Set(items.map(({ id }) => id));
        const leaving = [...seen.leaving, ...seen.items].filter(({ id }) => !present.has(id));
        setSeen({ items, leaving });
    }
    const { leaving } = seen;
    useEffect(() => {
        if (leaving.length === 0) return undefined;
        const timer = setTimeout(() => setSeen((now) => ({ ...now, leaving: [] })), FADE_MS);
        return () => clearTimeout(timer);
    }, [leaving]);
    return leaving;
}
