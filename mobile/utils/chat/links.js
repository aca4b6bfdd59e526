const ADDRESS_OR_NUMBER = /https?:\/\/[^\s<>"]*[^\s<>".,;:!?)\]’”»]|\+?\d(?:[ ,.-]?\d)*/gi;
// It starts with + or 0, which keeps amounts such as 12 000 000 out.
const PHONE_NUMBER = /^[+0]\d{8,15}$/;

function hrefOf(found) {
    if (/^http/i.test(found)) return found;
    const number = found.replace(/[ .-]/g, '');
    return PHONE_NUMBER.test(number) ? `tel:${number}` : null;
}

/** Cuts a text into runs of `{ text, href }`. Web addresses and phone numbers have the `href`. */
export function splitAtLinks(text) {
    const runs = [];
    let from = 0;
    for (const { 0: found, index } of text.matchAll(ADDRESS_OR_NUMBER)) {
        const href = hrefOf(found);
        if (!href) continue;
        runs.push({ text: text.slice(from, index) }, { text: found, href });
        from = index + found.length;
    }
    return [...runs, { text: text.slice(from) }].filter((run) => run.text);
}
