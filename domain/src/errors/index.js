import accounts from './accounts.js';
import chat from './chat.js';
import common from './common.js';
import listings from './listings.js';
import media from './media.js';
import profiles from './profiles.js';
import trust from './trust.js';

export const STATUS_BY_CODE = {
    ...common,
    ...accounts,
    ...media,
    ...profiles,
    ...listings,
    ...chat,
    ...trust,
};

/** A request that a rule turns down. `fields` maps a field's path to its problem code. */
export class Refusal extends Error {
    constructor(code, fields) {
        super(code);
        this.code = code;
        this.fields = fields;
    }
}

export const invalidField = (field, problem) => new Refusal('INVALID_INPUT', { [field]: problem });
