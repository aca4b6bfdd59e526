export { publicPoint } from './publicPoint.js';
