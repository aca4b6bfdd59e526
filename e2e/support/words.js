import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { LANGUAGES } from '@expert-market/domain/languages';

const FOLDER = path.resolve(import.meta.dirname, '../../mobile/locales');
const require = createRequire(import.meta.url);

const features = readdirSync(FOLDER)
    .filter((file) => /^[a-zA-Z]+\.js$/.test(file))
    .map((file) => require(path.join(FOLDER, file)).default);

const flatten = (tree, prefix = '') =>
    Object.entries(tree).flatMap(([key, value]) =>
        typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
    );

/** The app's own texts, as `WORDS.fr['actions.save']`. */
export const WORDS = Object.fromEntries(
    LANGUAGES.map((language) => [
        language,
        Object.fromEntries(features.flatMap((feature) => flatten(feature[language]))),
    ]),
);
