import * as z from 'zod';
import { id, pageQuery, text } from './fields.js';

export const REPORT_REASONS = ['spam', 'scam', 'harassment', 'inappropriate', 'fake', 'other'];

const reportTarget = z.enum(['profile', 'job', 'item', 'review', 'status', 'message']);
export const reportState = z.enum(['open', 'resolved']);
export const reportAction = z.enum(['hide', 'restore', 'dismiss', 'suspend', 'reinstate']);

/** The app sends one of REPORT_REASONS; other clients may word their own. */
export const newReport = z.object({ targetType: reportTarget, targetId: id, reason: text(500, 1) });
export const reportQuery = pageQuery.extend({ state: reportState.default('open') });
export const reportDecision = z.object({ action: reportAction });

export const rejection = z.object({ reason: text(500, 1) });
export const verificationDecision = z.discriminatedUnion('state', [
    z.object({ state: z.literal('approved') }),
    rejection.extend({ state: z.literal('rejected') }),
]);
