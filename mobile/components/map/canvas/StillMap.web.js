// A browser allows few WebGL maps at a time, and a chat may hold many points.
export { DrawnMap as StillMap } from './DrawnMap';
