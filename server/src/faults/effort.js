import { createRandom } from '../features/samples/index.js';

export const SEED = process.env.FAULT_SEED ?? '1';

/** Multiplies the number of generated cases. From 20 on, every field meets every bad value. */
export const DEPTH = Number(process.env.FAULT_DEPTH ?? 1);

/** Each subject has a sequence of its own, so that a new route changes no other route's cases. */
export const randomFor = (subject) => createRandom(`${SEED} ${subject}`);
