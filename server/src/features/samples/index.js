export { createRandom } from './random.js';
export { seedExperts } from './seed.js';
export { fillSampleWorld } from './world.js';
