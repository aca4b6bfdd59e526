import { useLayoutEffect, useRef, useState } from 'react';

/** One function for the component's whole life, which calls the latest `callback`. */
export function useStableCallback(callback) {
    const latest = useRef(callback);
    useLayoutEffect(() => {
        latest.current = callback;
    });
    const [stable] = useState(
        () =>
            (...args) =>
                latest.current(...args),
    );
    return stable;
}
