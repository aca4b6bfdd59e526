import * as z from 'zod';
import { readSettings } from '../../platform/config.js';

const page = z.url({ protocol: /^https?$/ }).optional();
const linkSettings = z.object({
    TERMS_URL: page,
    PRIVACY_URL: page,
    CONTACT_URL: z.url({ protocol: /^(https?|mailto|tel)$/ }).optional(),
});

/** Tells the app the operator's links, and where to send crash reports. */
export default function appSettingsPlugin(_api, { catalog, config }) {
    const { TERMS_URL, PRIVACY_URL, CONTACT_URL } = readSettings(linkSettings, config.env);
    catalog.announcements.links = { terms: TERMS_URL, privacy: PRIVACY_URL, contact: CONTACT_URL };
    catalog.announcements.sentryDsn = config.SENTRY_DSN ?? null;
}
