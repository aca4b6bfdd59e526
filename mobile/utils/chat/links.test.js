import fc from 'fast-check';
import { splitAtLinks } from './links';

const hrefsIn = (text) => splitAtLinks(text).flatMap(({ href }) => href ?? []);

test.each([
    ['Call +254 712 345 678 tonight', ['tel:+254712345678']],
    ['0712-345678, or 06 12 34 56 78.', ['tel:0712345678', 'tel:0612345678']],
    ['See (https://example.com/a?b=1).', ['https://example.com/a?b=1']],
    ['https://example.com/0712345678', ['https://example.com/0712345678']],
    ['12 000 000 000 TZS, or 1,000000000', []],
    ['On 06-01-2027 at 08:30', []],
    ['javascript:alert(1) file:///etc http://', []],
])('the links in “%s”', (text, hrefs) => expect(hrefsIn(text)).toEqual(hrefs));

test('no text is lost, and only the web and the dialler are ever opened', () => {
    const piece = fc.oneof(fc.string(), fc.constantFrom('https://', 'x:', '+254', '0712', ' '));
    const property = fc.property(fc.array(piece), (pieces) => {
        const text = pieces.join('');
        expect(splitAtLinks(text).reduce((all, run) => all + run.text, '')).toBe(text);
        hrefsIn(text).forEach((href) => expect(href).toMatch(/^(https?:\/\/|tel:\+?\d+$)/i));
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
});
