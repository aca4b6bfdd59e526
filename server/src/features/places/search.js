import { placeTable } from './bundledData.js';
import { countryKeys } from './countries.js';
import { keysOfWords, nameWords } from './nameKeys.js';
import { correctionsOf, forEachName } from './nameMatches.js';
import { placeAt } from './places.js';

const MAX_RESULTS = 10;
const MAX_NAME_WORDS = 8;
const MIN_LETTERS_FOR_TYPO = 4;
const MIN_LETTERS_FOR_UNFINISHED_TYPO = 5;

// A place ranks by its population times the weight of the way in which it matched.
const WEIGHTS = {
    ownName: 1000,
    otherName: 100,
    country: 50,
    ownStart: 1,
    otherStart: 0.05,
    typo: 0.3,
    unfinishedTypo: 0.01,
    otherNameTypo: 0.1,
    // "San Jose" is one city before it is a town called San in a region that starts with Jose.
    unfinishedArea: 0.02,
    region: 0.15,
};

// Beside a whole name that matches as typed, a correction is offered only for a far larger place.
const TYPO_POPULATION_RATIO = 5;

function createRanking() {
    const { population, cityCount } = placeTable();
    let best = [];
    return {
        add(row, weight) {
            const score = (population[row] + 500) * weight * (row < cityCount ? 1 : WEIGHTS.region);
            if (score <= best[MAX_RESULTS - 1]?.score) return;
            if (best.some((match) => match.row === row && match.score >= score)) return;
            best = [...best.filter((match) => match.row !== row), { row, score }]
                .sort((a, b) => b.score - a.score)
                .slice(0, MAX_RESULTS);
        },
        rows: () => best.map((match) => match.row),
    };
}

/** Weighs how well `area` names a region, its country, or the one and then the other. */
function weighArea(area, { keys, countryCode }) {
    const countries = [...countryKeys(countryCode), countryCode.toLowerCase()];
    const both = keys
        .filter((key) => area.startsWith(key))
        .flatMap((key) => countries.map((country) => key + country));
    const names = [...keys, ...countries, ...both];
    if (names.includes(area)) return 1;
    return names.some((name) => name.startsWith(area)) ? WEIGHTS.unfinishedArea : 0;
}

function areaWeigher(words) {
    if (words.length === 0) return () => 1;
    const { region, regions } = placeTable();
    const area = words.join('');
    const weights = [];
    return (row) => (weights[region[row]] ??= weighArea(area, regions[region[row]]));
}

/** Commas are optional, so any word may be where the name ends and its region or country starts. */
const readingsOf = (words) =>
    words.slice(0, MAX_NAME_WORDS).flatMap((_, last) => {
        const areaWeight = areaWeigher(words.slice(last + 1));
        const isUnfinished = last === words.length - 1;
        return keysOfWords(words.slice(0, last + 1)).map((key) => ({
            key,
            areaWeight,
            mayContinue: isUnfinished || key.length >= MIN_LETTERS_FOR_TYPO,
        }));
    });

/** Gives the population of the largest place whose whole name was typed. */
function addAsTyped(ranking, { key, areaWeight, mayContinue }) {
    const { population } = placeTable();
    let largest = 0;
    forEachName(key, (row, isWhole, isOwn) => {
        const inArea = (isWhole || mayContinue) && areaWeight(row);
        if (!inArea) return;
        if (isWhole) {
            ranking.add(row, inArea * (isOwn ? WEIGHTS.ownName : WEIGHTS.otherName));
            if (inArea === 1) largest = Math.max(largest, population[row]);
        } else {
            ranking.add(row, inArea * (isOwn ? WEIGHTS.ownStart : WEIGHTS.otherStart));
        }
    });
    return largest;
}

function addCorrected(ranking, { key, areaWeight }, minPopulation) {
    if (key.length < MIN_LETTERS_FOR_TYPO) return;
    const { population } = placeTable();
    const mayContinue = key.length >= MIN_LETTERS_FOR_UNFINISHED_TYPO;
    for (const correction of correctionsOf(key)) {
        forEachName(correction, (row, isWhole, isOwn) => {
            if (population[row] < minPopulation || !(isWhole || mayContinue)) return;
            // A slip in part of a foreign spelling would match almost anything.
            if (!isOwn && (!isWhole || minPopulation > 0)) return;
            const weight =
                areaWeight(row) *
                (isWhole ? WEIGHTS.typo : WEIGHTS.unfinishedTypo) *
                (isOwn ? 1 : WEIGHTS.otherNameTypo);
            if (weight > 0) ranking.add(row, weight);
        });
    }
}

let everyCountryKey;

function addCitiesOfCountry(ranking, key) {
    const { regions, region, cityCount } = placeTable();
    everyCountryKey ??= new Set(regions.flatMap(({ countryCode }) => countryKeys(countryCode)));
    if (!everyCountryKey.has(key)) return;
    const isInCountry = regions.map(({ countryCode }) => countryKeys(countryCode).includes(key));
    for (let row = 0; row < cityCount; row++) {
        if (isInCountry[region[row]]) ranking.add(row, WEIGHTS.country);
    }
}

/** The places that a person may have meant, best first. */
export function searchPlaces(typed) {
    const words = nameWords(typed);
    const readings = readingsOf(words);
    const ranking = createRanking();
    const largest = Math.max(0, ...readings.map((reading) => addAsTyped(ranking, reading)));
    addCitiesOfCountry(ranking, words.join(''));
    for (const reading of readings) {
        addCorrected(ranking, reading, largest * TYPO_POPULATION_RATIO);
    }
    return ranking.rows().map(placeAt);
}
