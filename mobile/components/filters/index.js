export { FilterButton } from './FilterButton';
export { FilterChips } from './FilterChips';
export { FilterSheet } from './FilterSheet';
export { WayOut, WaysOut } from './WaysOut';
