import * as z from 'zod';
import { id, text } from './fields.js';

export const STATUS_LIFETIME_MS = 24 * 60 * 60 * 1000;
export const MAX_CAPTION_LENGTH = 150;
export const MAX_LIVE_STATUSES = 30;

export const newStatus = z.object({ mediaId: id, caption: text(MAX_CAPTION_LENGTH).nullish() });
