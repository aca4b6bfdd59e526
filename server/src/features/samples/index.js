export { createRandom } from './random.js';
export { cityPicker, seedExperts } from './seed.js';
export { fillSampleWorld } from './world.js';
