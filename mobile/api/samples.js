import { openSession } from './auth';
import { exchange } from './http';

export const fetchSampleAccounts = () => exchange({ url: '/auth/samples' });

/** `npm run phone` builds the key into the app; a browser on the server's own machine is told it. */
export const sampleKeyFrom = ({ key }) => process.env.EXPO_PUBLIC_SAMPLE_KEY ?? key;

// Asked for afresh, because the key changes whenever the server restarts.
export const signInAsSample = async (role) =>
    openSession('/auth/samples', { role, key: sampleKeyFrom(await fetchSampleAccounts()) });
