import { LANGUAGES } from '@expert-market/domain/languages';
import { keysOfName } from './nameKeys.js';

const namesIn = Object.fromEntries(
    LANGUAGES.map((language) => [language, new Intl.DisplayNames(language, { type: 'region' })]),
);

// What people call these countries, where it is not the name that Intl gives.
const OTHER_NAMES = {
    AE: ['UAE', 'EAU', 'Emirates'],
    CD: [
        'DRC',
        'RDC',
        'DR Congo',
        'RD Congo',
        'Congo',
        'Kongo',
        'Democratic Republic of the Congo',
        'Democratic Republic of Congo',
        'République démocratique du Congo',
    ],
    CF: ['Centrafrique', 'RCA'],
    CG: ['Congo', 'Kongo', 'Republic of the Congo', 'République du Congo'],
    CI: ['Ivory Coast'],
    CZ: ['Czech Republic', 'République tchèque'],
    GB: ['UK', 'Great Britain', 'Britain', 'Grande-Bretagne'],
    NL: ['Holland', 'Hollande', 'The Netherlands'],
    SZ: ['Swaziland'],
    TR: ['Turkey'],
    US: ['USA', 'America', 'United States of America'],
};

export const countryName = (code, language) => namesIn[language].of(code);

const keysByCountry = new Map();

/** The country's names in every language of the app, as search keys. */
export function countryKeys(code) {
    if (!keysByCountry.has(code)) {
        const names = LANGUAGES.map((language) => countryName(code, language));
        keysByCountry.set(code, [...names, ...(OTHER_NAMES[code] ?? [])].flatMap(keysOfName));
    }
    return keysByCountry.get(code);
}
