import { create } from 'zustand';

/** Counts by tab name. */
export const useTabBadges = create(() => ({}));
export const setTabBadge = (tab, count) => useTabBadges.setState({ [tab]: count });
