import { useEffect, useRef } from 'react';
import { listen } from '../api/socket';

export function useSocketEvent(name, handler) {
    const latest = useRef(handler);
    useEffect(() => {
        latest.current = handler;
    });
    useEffect(() => listen(name, (payload) => latest.current(payload)), [name]);
}
