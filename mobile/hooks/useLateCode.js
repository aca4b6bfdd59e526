import { useEffect, useState } from 'react';
import { useConnectionStatus } from '../stores/connection';

/**
 * The module that `load` imports, or null until it has come. A browser fetches it on demand, and a
 * failed download is tried again whenever the connection changes.
 */
export function useLateCode(load) {
    const connection = useConnectionStatus();
    const [code, setCode] = useState(null);
    useEffect(() => {
        if (!code) load().then(setCode, () => {});
    }, [code, connection, load]);
    return code;
}
