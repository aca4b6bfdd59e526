// Draws the app icon, the header strip and the Welcome backdrop.
import path from 'node:path';
import sharp from 'sharp';

const ASSETS = path.resolve(import.meta.dirname, '../../mobile/assets');
const NAVY = '#0C1424';
const SAILS = [
    '#0069EC',
    '#00C6FF',
    '#0B3FA8',
    '#0080A5',
    '#2B8CFF',
    '#F5B301',
    '#0A2A6B',
    '#0069EC',
    '#19B8C9',
];
const SKY = `<linearGradient id="sky" x2="1" y2="1"><stop stop-color="#0069EC"/><stop offset="1" stop-color="#00C6FF"/></linearGradient>`;

const save = (name, width, height, shapes) =>
    sharp(
        Buffer.from(
            `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${SKY}${shapes}</svg>`,
        ),
    ).toFile(path.join(ASSETS, name));

/** A map pin with a person cut out of it, 100 units tall, centred on (x, y). */
const pin = (x, y, scale, fill) =>
    `<path transform="translate(${x} ${y}) scale(${scale})" fill="${fill}" fill-rule="evenodd" d="M0 50C-12 36-38 12-38-12a38 38 0 1 1 76 0C38 12 12 36 0 50ZM0-35a11 11 0 1 0 0 22a11 11 0 1 0 0-22ZM-20 5C-15-12 15-12 20 5C10 17-10 17-20 5Z"/>`;

function sailcloth(columns, rows, side) {
    const corner = (column, row) => {
        const sway = Math.sin(column * 2.3 + row * 4.1) * 0.35;
        return `${(column + sway) * side},${(row + Math.cos(column * 1.7 + row) * 0.3) * side}`;
    };
    let shapes = '';
    for (let column = -1; column <= columns; column++) {
        for (let row = -1; row <= rows; row++) {
            for (const half of [0, 1]) {
                const colour = SAILS.at(
                    (column * 5 + row * 7 + half * 4 + column * row) % SAILS.length,
                );
                const points = [
                    corner(column + 1, row),
                    corner(column, row + 1),
                    corner(column + half, row + half),
                ];
                shapes += `<polygon points="${points.join(' ')}" fill="${colour}" stroke="${colour}"/>`;
            }
        }
    }
    return shapes;
}

function nightMap() {
    const ring = (radius) =>
        `<circle cx="700" cy="420" r="${radius}" fill="none" stroke="#00C6FF" stroke-opacity=".16" stroke-width="2"/>`;
    const glow = `<radialGradient id="glow"><stop stop-color="#0069EC" stop-opacity=".75"/><stop offset="1" stop-color="#0069EC" stop-opacity="0"/></radialGradient>`;
    const pins = [
        [935, 250],
        [1150, 520],
        [240, 330],
        [330, 720],
        [1060, 900],
        [150, 1000],
        [1270, 180],
    ];
    return `${glow}<rect width="1400" height="1400" fill="${NAVY}"/><circle cx="700" cy="420" r="760" fill="url(#glow)"/>
        ${[140, 290, 450, 620, 800].map(ring).join('')}
        <g opacity=".45">${pins.map(([x, y]) => pin(x, y, 0.6, '#00C6FF')).join('')}</g>`;
}

const tile = (side, radius) =>
    `<rect width="${side}" height="${side}" rx="${radius}" fill="url(#sky)"/>${pin(side / 2, side / 2, side / 155, '#FFF')}`;

await save('icon.png', 1024, 1024, tile(1024, 0));
await save('logo.png', 384, 384, tile(384, 96));
await save('favicon.png', 64, 64, tile(64, 16));
await save('adaptive-icon.png', 1024, 1024, pin(512, 512, 4.8, '#FFF'));
await save('header.webp', 1600, 300, sailcloth(10, 2, 160));
await save('welcome.webp', 1400, 1400, nightMap());
