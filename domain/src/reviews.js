import * as z from 'zod';
import { id, text } from './fields.js';

export const STARS = [1, 2, 3, 4, 5];

export const reviewContent = z.object({ stars: z.int().min(1).max(5), text: text(1000).nullish() });
export const newReview = reviewContent.extend({ revieweeId: id });

export const averageOf = (totalStars, count) =>
    count ? Math.round((totalStars * 100) / count) / 100 : null;
