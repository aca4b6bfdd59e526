import { useEffect } from 'react';
import { useCatalog } from '../../hooks/useCatalog';
import { watchForCrashes } from '../../services/crashes';
import { useSession } from '../../stores/session';

export function CrashReporter() {
    const { sentryDsn } = useCatalog();
    const userId = useSession(({ user }) => user?.id);
    useEffect(() => watchForCrashes(sentryDsn, userId), [sentryDsn, userId]);
    return null;
}
