import { useEffect } from 'react';
import { stayConnected } from '../../stores/connection';

/** What runs behind every signed-in screen, for as long as one account is open. */
export function SignedInServices() {
    useEffect(() => stayConnected(), []);
    return null;
}
