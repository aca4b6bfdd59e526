/** `rates.perUsd` gives the units of each currency that one US dollar buys. */
export const convert = (amount, from, to, rates) =>
    from === to ? amount : (amount / rates.perUsd[from]) * rates.perUsd[to];

export const hasRate = (currency, rates) => Object.hasOwn(rates.perUsd, currency);
