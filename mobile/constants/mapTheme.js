import { colors } from './theme';

/** The base map stays pale, so that pins are the strongest thing on it. */
export const mapColors = {
    land: '#F8F9F5',
    water: '#C9E1F6',
    coast: '#A9CBEA',
    border: '#B4BDCB',
    town: '#FBF0D5',
    grid: '#CDD5DC',
    ring: '#8DB8F0',
    band: 'rgba(0, 105, 236, 0.06)',
    area: 'rgba(0, 105, 236, 0.16)',
    reach: 'rgba(0, 105, 236, 0.07)',
    halo: 'rgba(0, 105, 236, 0.2)',
    viewerHalo: 'rgba(0, 198, 255, 0.24)',
    plate: 'rgba(248, 249, 245, 0.85)',
    staleHalo: 'rgba(98, 113, 136, 0.2)',
};

/** Each carries a white icon. */
export const categoryColors = {
    trades: '#C2410C',
    technology: '#0069EC',
    business: '#334E8C',
    real_estate: '#0F766E',
    education: '#7C3AED',
    legal: '#7C4A21',
    finance: '#15803D',
    marketing: '#BE185D',
    design: '#A21CAF',
    engineering: '#475569',
    consulting: '#0E7490',
    creative: '#C81E3A',
    construction: '#A16207',
    wellness: '#4D7C0F',
};

export const colorOfCategory = (key) =>
    Object.hasOwn(categoryColors, key) ? categoryColors[key] : colors.primaryEnd;

export const MARKER_SIZE = 44;
export const BALLOON_HEIGHT = 66;
export const FADE_MS = 220;
export const GLIDE_MS = 420;

/** Small enough to fit inside a marker's box, outside which phones draw nothing. */
export const lifted = { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.4)' };
