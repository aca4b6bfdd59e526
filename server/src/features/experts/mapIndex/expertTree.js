import { Leaf } from './leaf.js';
import { MAX_LEAF_ROWS } from './rowSets.js';

const SAMPLE_SIZE = 255;

/** The middle of the axis on which a sample of the experts is more spread out. */
function chooseCut(experts) {
    const stride = experts.length / SAMPLE_SIZE;
    const [byLat, byLng] = ['lat', 'lng'].map((axis) => {
        const values = new Float64Array(SAMPLE_SIZE)
            .map((_, at) => experts[Math.floor(at * stride)][axis])
            .sort();
        return { axis, cut: values[SAMPLE_SIZE >> 1], spread: values.at(-1) - values[0] };
    });
    return byLat.spread > byLng.spread ? byLat : byLng;
}

/** Those on the cut go to the smaller side, so even a crowd at one point divides. */
function divide(experts, { axis, cut }) {
    const low = [];
    const high = [];
    for (const expert of experts) {
        const value = (axis === 'lat' ? expert.lat : expert.lng) ?? 0;
        const isLow = value === cut ? low.length < high.length : value < cut;
        (isLow ? low : high).push(expert);
    }
    return [low, high];
}

const createNode = () => ({ leaf: null, axis: null, cut: 0, low: null, high: null });

function collectNodes(node, bbox, found) {
    if (node.leaf) {
        found.push(node);
        return found;
    }
    const side = node.axis === 'lng' ? 0 : 1;
    if (bbox[side] <= node.cut) collectNodes(node.low, bbox, found);
    if (bbox[side + 2] >= node.cut) collectNodes(node.high, bbox, found);
    return found;
}

export const WORLD = [-180, -90, 180, 90];

/**
 * Every listed expert, in a k-d tree of leaves. Those who are only on the global board have no
 * point and are filed at 0, 0. A change rebuilds one leaf, so nothing is ever compacted.
 */
export class ExpertTree {
    // Many small maps, because growing one of a million entries would stall the server.
    #shards = Array.from({ length: 256 }, () => new Map());
    #root = createNode();

    constructor(experts, rates) {
        this.rates = rates;
        for (const expert of experts) this.#shardOf(expert.id).set(expert.id, expert);
        this.#fill(this.#root, experts);
    }

    #shardOf(id) {
        return this.#shards[((id.charCodeAt(0) % 39) * 16 + (id.charCodeAt(1) % 39)) & 255];
    }

    #fill(node, experts) {
        if (experts.length <= MAX_LEAF_ROWS) {
            node.leaf = new Leaf(experts, this.rates);
            for (const expert of experts) expert.node = node;
            return;
        }
        const { axis, cut } = chooseCut(experts);
        const [low, high] = divide(experts, { axis, cut });
        Object.assign(node, { leaf: null, axis, cut, low: createNode(), high: createNode() });
        this.#fill(node.low, low);
        this.#fill(node.high, high);
    }

    #nodeFor(expert) {
        let node = this.#root;
        while (!node.leaf) node = (expert[node.axis] ?? 0) < node.cut ? node.low : node.high;
        return node;
    }

    find(id) {
        return this.#shardOf(id).get(id);
    }

    /** Takes `{ before, after }` records, either of which may be absent. */
    apply(changes) {
        const edited = new Map();
        const membersOf = (node) =>
            edited.get(node) ?? edited.set(node, new Set(node.leaf.experts)).get(node);
        for (const { before, after } of changes) {
            if (before) membersOf(before.node).delete(before);
            if (after) {
                membersOf(this.#nodeFor(after)).add(after);
                this.#shardOf(after.id).set(after.id, after);
            } else {
                this.#shardOf(before.id).delete(before.id);
            }
        }
        for (const [node, members] of edited) this.#fill(node, [...members]);
    }

    /** Rebuilds every leaf aside, awaiting `pause()` after each, then swaps them all in at once. */
    async changeRates(rates, pause) {
        const rebuilt = new Map();
        for (const node of collectNodes(this.#root, WORLD, [])) {
            rebuilt.set(node, new Leaf(node.leaf.experts, rates));
            await pause();
        }
        for (const [node, leaf] of rebuilt) node.leaf = leaf;
        this.rates = rates;
    }

    /** The leaves that may have someone inside a bbox. */
    leavesIn(bbox = WORLD) {
        const [west, south, east, north] = bbox;
        if (west <= east) return collectNodes(this.#root, bbox, []).map((node) => node.leaf);
        const halves = [
            [west, south, 180, north],
            [-180, south, east, north],
        ];
        return [...new Set(halves.flatMap((half) => this.leavesIn(half)))];
    }
}
