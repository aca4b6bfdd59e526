// Sample pictures are drawn here, since there are no photographs of people who do not exist.
import sharp from 'sharp';
import { cultureOf, isWoman } from './localColour.js';

const SKIN = {
    dark: ['#5A3825', '#6F4530', '#84553A', '#4A2E20'],
    brown: ['#B07B52', '#C68E63', '#9C6A45'],
    light: ['#F1C9A5', '#E8B98F', '#F5D5B8'],
};
SKIN.mixed = [...SKIN.light, ...SKIN.light, ...SKIN.brown, SKIN.dark[1]];
const PALE = ['#DBEAFE', '#FDE68A', '#BBF7D0', '#FBCFE8', '#C7D2FE', '#FED7AA', '#A5F3FC'];
const BOLD = ['#0069EC', '#0B835C', '#C2410C', '#7C3AED', '#BE185D', '#0E7490', '#1E293B'];

const FRINGE = '<path d="M30 45a20 23 0 0 1 40 0q-5-12-20-13-15 1-20 13z"/>';
// Each style is what lies behind the head, then what lies over it.
const HAIR = {
    women: [
        ['<circle cx="50" cy="40" r="28"/>', FRINGE],
        ['<circle cx="50" cy="17" r="10"/>', FRINGE],
        ['<rect x="26" y="20" width="48" height="58" rx="23"/>', FRINGE],
    ],
    men: [
        ['', FRINGE],
        ['', '<path d="M30 43V30q0-11 20-11t20 11v13q-2-9-6-10H36q-4 1-6 10z"/>'],
        ['', `${FRINGE}<path d="M31 52q2 20 19 20t19-20q-4 12-11 12H42q-7 0-11-12z"/>`],
    ],
};

// Outlines in a box of 24 by 24.
const EMBLEMS = {
    trades: 'M13 2 5 14h6l-1 8 9-13h-6z',
    technology: 'M5 5h14v10H5zM2 19h20M10 8l-2 2 2 2M14 8l2 2-2 2',
    business: 'M3 8h18v12H3zM9 8V4h6v4M3 13h18',
    real_estate: 'M2 12 12 3l10 9M5 10v11h14V10M10 21v-6h4v6',
    education: 'M12 6C9 4 6 4 3 5v14c3-1 6-1 9 1 3-2 6-2 9-1V5c-3-1-6-1-9 1v14',
    legal: 'M12 3v18M7 21h10M5 6h14M5 6l-3 8h6zM19 6l-3 8h6z',
    finance: 'M3 3v18h18M8 17v-4M13 17V9M18 17V5',
    marketing: 'M3 9v6h4l10 5V4L7 9zM7 15l1 5M21 9v6',
    design: 'M4 20l1-5L16 4l4 4L9 19zM14 6l4 4',
    engineering: 'M4 6h16l2 10H2zM3 11h18M9.5 6l-1 10M14.5 6l1 10M12 16v5M8 21h8',
    consulting: 'M3 4h18v12H11l-5 4v-4H3zM7 8h10M7 12h6',
    creative: 'M3 7h4l2-3h6l2 3h4v13H3zM8 13a4 4 0 1 0 8 0 4 4 0 1 0-8 0',
    construction: 'M3 5h18v15H3zM3 10h18M3 15h18M12 5v5M8 10v5M16 10v5M12 15v5',
    wellness: 'M5 19C4 9 10 4 20 4c0 10-5 16-15 15zM3 21 14 10',
};

const render = (width, height, box, shapes) =>
    sharp(
        Buffer.from(
            `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${box}">${shapes}</svg>`,
        ),
    )
        .jpeg({ quality: 92 })
        .toBuffer();

export function drawAvatar(random, { displayName, countryCode }) {
    const skin = random.pick(SKIN[cultureOf(countryCode).complexion]);
    const [behind, over] = random.pick(HAIR[isWoman(displayName) ? 'women' : 'men']);
    const hair = random.pick(['#1B1411', '#2B1D16', '#111827']);
    return render(
        256,
        256,
        '100 100',
        `<rect width="100" height="100" fill="${random.pick(PALE)}"/>
        <g fill="${hair}">${behind}</g>
        <ellipse cx="50" cy="104" rx="36" ry="29" fill="${random.pick(BOLD)}"/>
        <g fill="${skin}">
            <rect x="42" y="60" width="16" height="23" rx="8"/>
            <ellipse cx="50" cy="47" rx="19" ry="23"/>
            <circle cx="31" cy="49" r="4"/><circle cx="69" cy="49" r="4"/>
        </g>
        <g fill="${hair}">${over}<circle cx="42" cy="47" r="2.1"/><circle cx="58" cy="47" r="2.1"/></g>
        <path d="M43 56q7 9 14 0z" fill="#FFFFFF"/>`,
    );
}

/** A tiled pattern with the emblem of a category on it. Sizes are in tiles. */
export function drawPicture(random, category, [columns, rows]) {
    const bold = random.pick(BOLD);
    const colours = [bold, ...random.some(PALE, 2), random.pick(BOLD)];
    const tiles = Array.from({ length: columns * rows }, (_, index) => {
        const [ground, figure] = random.some(colours, 2);
        const shape = random.pick(['M0 0h1A1 1 0 0 1 0 1z', 'M0 0h1L0 1z', 'M0 0a.5.5 0 0 0 1 0z']);
        const corner = `${index % columns} ${Math.floor(index / columns)}`;
        return `<g transform="translate(${corner}) rotate(${random.int(0, 3) * 90} .5 .5)">
            <rect width="1" height="1" fill="${ground}"/><path d="${shape}" fill="${figure}"/></g>`;
    });
    return render(
        columns * 200,
        rows * 200,
        `${columns} ${rows}`,
        `${tiles.join('')}
        <g transform="translate(${columns / 2} ${rows / 2})">
            <circle r="1" fill="#FFFFFF"/>
            <path d="${EMBLEMS[category] ?? EMBLEMS.business}" transform="scale(.05) translate(-12 -12)"
                fill="none" stroke="${bold}" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round"/>
        </g>`,
    );
}
