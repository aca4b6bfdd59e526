import { expect } from '@playwright/test';
import { WORDS } from './words.js';

/** Runs in the page. Describes each text and control of the screen or dialog in front. */
function measureScreen() {
    const CONTROLS =
        'button, a[href], input, textarea, select, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]';
    const SLACK = 1.5;
    const front = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
    // A map draws past its own edges by design.
    const isShown = (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true], [inert], .maplibregl-map');

    function isCutOff(box, element) {
        const scrolls = { x: false, y: false };
        for (let frame = element; frame; frame = frame.parentElement) {
            const { overflowX, overflowY } = getComputedStyle(frame);
            const edge = frame.getBoundingClientRect();
            scrolls.x ||= /auto|scroll/.test(overflowX);
            scrolls.y ||= /auto|scroll/.test(overflowY);
            const isWindow = frame === document.body;
            const outX = box.left < edge.left - SLACK || box.right > edge.right + SLACK;
            const outY = box.top < edge.top - SLACK || box.bottom > edge.bottom + SLACK;
            if (outX && !scrolls.x && (isWindow || overflowX === 'hidden')) return true;
            if (outY && !scrolls.y && (isWindow || overflowY === 'hidden')) return true;
        }
        return false;
    }

    function rangeOf(node, start = 0, length = node.length) {
        const range = new Range();
        range.setStart(node, start);
        range.setEnd(node, start + length);
        return range;
    }

    function describeText(node) {
        const element = node.parentElement;
        const { textOverflow, webkitLineClamp } = getComputedStyle(element);
        const hasEllipsis = textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
        const box = element.getBoundingClientRect();
        const ink = rangeOf(node).getBoundingClientRect();
        const { left, right } = hasEllipsis ? box : ink;
        return {
            text: node.data,
            isCutOff: isCutOff({ left, right, top: box.top, bottom: box.bottom }, element),
            spills: box.width > element.parentElement.getBoundingClientRect().width + SLACK,
            isShortened:
                hasEllipsis && (ink.width > box.width + 0.1 || ink.height > box.height + 8),
            splitsWord: [...node.data.matchAll(/\p{L}+/gu)].some(
                (word) => rangeOf(node, word.index, word[0].length).getClientRects().length > 1,
            ),
        };
    }

    function describeControl(element) {
        const box = element.getBoundingClientRect();
        return {
            name: element.ariaLabel ?? element.textContent,
            html: element.outerHTML.slice(0, 120),
            isInSentence: getComputedStyle(element).display === 'inline',
            size: Math.round(Math.min(box.width, box.height)),
            isCutOff: isCutOff(box, element),
        };
    }

    const elements = [...front.querySelectorAll('*')].filter(isShown);
    return {
        language: document.documentElement.lang,
        labels: elements.flatMap((element) => element.ariaLabel ?? []),
        controls: elements.filter((element) => element.matches(CONTROLS)).map(describeControl),
        texts: elements
            .flatMap((element) => [...element.childNodes])
            .filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim())
            .map(describeText),
    };
}

const TOUCH_TARGET = 44;
const GROUPS = [...new Set(Object.keys(WORDS.en).map((key) => key.split('.')[0]))];
const UNWORDED = new RegExp(
    `(^|\\s)(${GROUPS.join('|')})\\.(?!pdf|jpg)\\w|{{|\\b(undefined|null|NaN)\\b|\\[object`,
);

/**
 * What is wrong with the screen in front, as a list of sentences. What people wrote may end in an
 * ellipsis or break inside a word; the app's own words may not.
 */
export async function screenFaults(page) {
    const { language, labels, controls, texts } = await page.evaluate(measureScreen);
    const own = new Set(Object.values(WORDS[language]));
    const english = new Set(Object.values(WORDS.en));
    const wording = [...labels, ...texts.map(({ text }) => text)];
    const faults = [
        controls.length === 0 && 'blank screen',
        wording.includes(WORDS[language]['crash.title']) && 'crashed',
        ...wording.flatMap((text) => [
            UNWORDED.test(text) && `raw key or value: ${text}`,
            english.has(text) && !own.has(text) && `untranslated: ${text}`,
        ]),
        ...texts.flatMap(({ text, isCutOff, spills, isShortened, splitsWord }) => [
            isCutOff && `cut off: ${text}`,
            spills && `wider than its frame: ${text}`,
            own.has(text) && isShortened && `shortened: ${text}`,
            own.has(text) && !isShortened && splitsWord && `broken inside a word: ${text}`,
        ]),
        ...controls.flatMap(({ name, html, size, isInSentence, isCutOff }) => [
            !name.trim() && `no label: ${html}`,
            size < TOUCH_TARGET && !isInSentence && `only ${size} points: ${name}`,
            isCutOff && `cut off: ${name}`,
        ]),
    ];
    return [...new Set(faults.filter(Boolean))];
}

/** Waits until the screen in front has no fault. The `open` fixture checks for page errors. */
export const expectSoundScreen = (page, message = page.url()) =>
    expect.poll(() => screenFaults(page), { message }).toEqual([]);
