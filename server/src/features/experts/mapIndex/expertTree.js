import { Crowd } from './crowd.js';
import { Directory, keyOf } from './directory.js';
import { Leaf } from './leaf.js';
import { PackedExperts } from './packedExperts.js';
import { MAX_LEAF_ROWS } from './rowSets.js';

const createNode = () => ({ leaf: null, axis: null, cut: 0, low: null, high: null });

const listIn = (map, key) => map.get(key) ?? map.set(key, []).get(key);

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
    #directory = new Directory();
    #root = createNode();

    constructor(experts, rates) {
        this.rates = rates;
        this.#fill(this.#root, Crowd.of([new PackedExperts(experts)]));
    }

    /**
     * Builds a tree from one or more batches of records. The first batch's leaves become regions,
     * which are then built one at a time, so that only one region is ever in memory twice.
     */
    static async load(batches, rates) {
        let tree;
        const waiting = new Map();
        for await (const experts of batches) {
            if (tree) tree.#packByNode(experts, waiting);
            else tree = new ExpertTree(experts, rates);
        }
        for (const [node, packs] of waiting) {
            waiting.delete(node);
            tree.#regrow(node, node.leaf.experts, packs);
        }
        return tree;
    }

    #packByNode(experts, packsByNode) {
        const groups = new Map();
        for (const expert of experts) listIn(groups, this.#nodeFor(expert)).push(expert);
        for (const [node, group] of groups)
            listIn(packsByNode, node).push(new PackedExperts(group));
    }

    #fill(node, crowd) {
        if (crowd.size <= MAX_LEAF_ROWS) {
            node.leaf = new Leaf(crowd.unpack(), this.rates);
            for (const key of node.leaf.experts.keys) this.#directory.add(key, node);
            return;
        }
        const { axis, cut, low, high } = crowd.divide();
        Object.assign(node, { leaf: null, axis, cut, low: createNode(), high: createNode() });
        this.#fill(node.low, low);
        this.#fill(node.high, high);
    }

    /** `members` are already in the directory, and `arrivals` are not. */
    #regrow(node, members, arrivals = []) {
        for (const key of members.keys) this.#directory.remove(key, node);
        this.#fill(node, Crowd.of([members, ...arrivals]));
    }

    #nodeFor(expert) {
        let node = this.#root;
        while (!node.leaf) node = (expert[node.axis] ?? 0) < node.cut ? node.low : node.high;
        return node;
    }

    /** The `{ node, row }` of an id, if it is listed. */
    locate(id) {
        for (const node of this.#directory.nodesOf(keyOf(id))) {
            const row = node.leaf.experts.rowOf(id);
            if (row >= 0) return { node, row };
        }
        return undefined;
    }

    find(id) {
        const place = this.locate(id);
        return place?.node.leaf.experts.at(place.row);
    }

    /** Takes `{ before, after }` records of different people. Either may be absent. */
    apply(changes) {
        const edited = new Map();
        const membersOf = (node) =>
            edited.get(node) ?? edited.set(node, node.leaf.experts.all()).get(node);
        for (const { before, after } of changes) {
            if (before) {
                const { node, row } = this.locate(before.id);
                membersOf(node)[row] = null;
                this.#directory.remove(keyOf(before.id), node);
            }
            if (after) {
                const node = this.#nodeFor(after);
                membersOf(node).push(after);
                this.#directory.add(keyOf(after.id), node);
            }
        }
        for (const [node, members] of edited) {
            const experts = members.filter(Boolean);
            if (experts.length > MAX_LEAF_ROWS) this.#regrow(node, new PackedExperts(experts));
            else node.leaf = new Leaf(experts, this.rates);
        }
    }

    /** Rebuilds every leaf aside, awaiting `pause()` after each, then swaps them all in at once. */
    async changeRates(rates, pause) {
        const rebuilt = new Map();
        for (const node of collectNodes(this.#root, WORLD, [])) {
            rebuilt.set(node, new Leaf(node.leaf.experts.all(), rates));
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
