export const colors = {
    primary: '#0069EC',
    primaryEnd: '#0080A5',
    primaryTint: '#EFF6FF',
    primaryEdge: '#BFDBFE',
    primaryInk: '#1D4ED8',
    cyan: '#00C6FF',
    navy: '#0C1424',
    navyRaised: '#1A2238',
    onNavy: '#9CA3AF',
    white: '#FFFFFF',
    page: '#F8FAFC',
    field: '#F1F5F9',
    inset: '#F5F7FA',
    skeleton: '#E0E6ED',
    heading: '#0F172A',
    body: '#475569',
    muted: '#627188',
    line: '#E2E8F0',
    edge: '#7D8FA9',
    danger: '#DC2626',
    dangerInk: '#B91C1C',
    dangerTint: '#FEF2F2',
    success: '#0B835C',
    star: '#B68800',
    starInk: '#906C00',
    toast: '#1F2937',
    bubbleMine: '#00051A',
    bubbleTheirs: '#E9EEF3',
    scrim: 'rgba(12, 20, 36, 0.5)',
    veilLight: 'rgba(12, 20, 36, 0.25)',
    veilDark: 'rgba(12, 20, 36, 0.85)',
    glass: 'rgba(255, 255, 255, 0.14)',
};

/** Ink and ground for badges and notices. */
export const tones = {
    info: { ink: colors.primaryInk, ground: colors.primaryTint },
    good: { ink: '#166534', ground: '#DCFCE7' },
    waiting: { ink: '#854D0E', ground: '#FEF9C3' },
    bad: { ink: '#991B1B', ground: '#FEE2E2' },
    neutral: { ink: '#4B5563', ground: '#F3F4F6' },
};

export const gradients = {
    primary: [colors.primary, colors.primaryEnd],
    veil: [colors.veilLight, colors.veilDark],
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32 };
export const radius = { bar: 4, tag: 8, field: 12, card: 16, sheet: 24, hero: 30, pill: 999 };
export const TOUCH_TARGET = 44;

export const shadows = {
    card: { boxShadow: '0 2px 8px rgba(15, 23, 42, 0.07)' },
    floating: { boxShadow: '0 6px 14px rgba(15, 23, 42, 0.16)' },
    action: { boxShadow: '0 4px 10px rgba(0, 105, 236, 0.3)' },
};

/** Keeps content readable on a tablet or a wide window. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' };
export const row = { flexDirection: 'row', alignItems: 'center' };
/** Lets a text give way to its frame, even inside a word that is wider than the screen. */
export const yielding = { flexShrink: 1, minWidth: 0, maxWidth: '100%' };
export const centered = { alignItems: 'center', justifyContent: 'center' };
export const disc = (size) => ({ ...centered, width: size, height: size, borderRadius: size / 2 });

export const fonts = {
    regular: 'Poppins_400Regular',
    bold: 'Poppins_600SemiBold',
    mono: 'SpaceMono_700Bold',
};

const face = (fontFamily, fontSize, lineHeight, color) => ({
    fontFamily,
    fontSize,
    lineHeight,
    color,
});

export const type = {
    display: face(fonts.bold, 30, 38, colors.heading),
    title: face(fonts.bold, 20, 28, colors.heading),
    heading: face(fonts.bold, 16, 24, colors.heading),
    label: face(fonts.bold, 14, 20, colors.heading),
    input: face(fonts.regular, 16, 24, colors.heading),
    body: face(fonts.regular, 14, 22, colors.body),
    caption: face(fonts.regular, 12, 18, colors.muted),
    tag: face(fonts.bold, 12, 18, colors.body),
    figure: face(fonts.mono, 14, 20, colors.heading),
    pageTitle: {
        ...face(fonts.mono, 18, 26, colors.white),
        letterSpacing: 1,
        textTransform: 'uppercase',
    },
};
