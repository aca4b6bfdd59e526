export { StatusRing } from './StatusRing';
export { StatusRow } from './StatusRow';
