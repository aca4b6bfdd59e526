import { BUILT_IN_CATEGORIES, DEFAULT_CATEGORY_ICON } from '@expert-market/domain/categories';
import { categoryKey, text } from '@expert-market/domain/fields';
import { LANGUAGES } from '@expert-market/domain/languages';
import { fold } from '@expert-market/domain/text';
import { CATALOG_SUBJECT, readAddedCategories } from '../features/catalog/index.js';
import { OperatorError } from '../platform/config.js';
import { writeStoredValue } from '../platform/storedValues.js';
import { markChanged, transaction } from '../platform/transaction.js';
import { withData } from './withData.js';

const MAX_LABEL_LENGTH = 40;

function readKey(typed) {
    const { data: key } = categoryKey.safeParse(
        fold(typed)
            .trim()
            .replace(/[\s-]+/g, '_'),
    );
    if (!key) {
        throw new OperatorError(
            'A key is up to 40 letters, digits and _, and starts with a letter.',
        );
    }
    if (BUILT_IN_CATEGORIES.some((category) => category.key === key)) {
        throw new OperatorError(`${key} is built in, and cannot be changed.`);
    }
    return key;
}

function readLabel(language, typed) {
    const { data: label } = text(MAX_LABEL_LENGTH, 1).safeParse(typed);
    if (!label) throw new OperatorError(`--${language} needs 1 to ${MAX_LABEL_LENGTH} characters.`);
    return label;
}

export function addCategory(typedKey, options) {
    const key = readKey(typedKey);
    if (options.icon && !/^[a-z][a-z0-9-]{0,39}$/.test(options.icon)) {
        throw new OperatorError('--icon needs an Ionicons name, such as leaf.');
    }
    return withData((data) =>
        transaction(data, async (trx) => {
            const added = await readAddedCategories(trx);
            const earlier = added.find((category) => category.key === key);
            const labelIn = (language) =>
                readLabel(language, options[language] ?? earlier?.labels[language] ?? options.en);
            const category = {
                key,
                icon: options.icon ?? earlier?.icon ?? DEFAULT_CATEGORY_ICON,
                labels: Object.fromEntries(LANGUAGES.map((each) => [each, labelIn(each)])),
            };
            const others = added.filter((each) => each !== earlier);
            await writeStoredValue(trx, 'categories', [...others, category]);
            markChanged(trx, CATALOG_SUBJECT);
            const labels = Object.values(category.labels).join(', ');
            return `${earlier ? 'Changed' : 'Added'} the category ${key}: ${labels}.`;
        }),
    );
}
