import { categoryColors } from './mapTheme';
import { colors, tones } from './theme';

function luminance(hex) {
    const [red, green, blue] = [1, 3, 5]
        .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
        .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
    const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05);
}

const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

test.each([
    ...pairs(
        ['heading', 'body', 'muted', 'primary', 'dangerInk'],
        ['white', 'page', 'field', 'inset', 'primaryTint'],
    ),
    ...pairs(
        ['white'],
        ['primary', 'primaryEnd', 'navy', 'danger', 'success', 'toast', 'bubbleMine'],
    ),
    ...pairs(['onNavy', 'cyan'], ['navy', 'navyRaised']),
    ...pairs(['starInk', 'success'], ['white', 'page']),
])('%s text is readable on %s', (ink, ground) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
});

test.each(Object.keys(tones))('the %s tone is readable', (tone) => {
    expect(contrast(tones[tone].ink, tones[tone].ground)).toBeGreaterThanOrEqual(4.5);
});

test.each(['edge', 'star'])('%s stands out as a shape', (shape) => {
    expect(contrast(colors[shape], colors.white)).toBeGreaterThanOrEqual(3);
});

test.each(Object.keys(categoryColors))('a white icon stands out on a %s pin', (category) => {
    expect(contrast(categoryColors[category], colors.white)).toBeGreaterThanOrEqual(4.5);
});
