const BUCKETS = 2 ** 12;

/** A small number from the random end of a UUID. Two people can share one. */
export const keyOf = (id) => parseInt(id.slice(-7), 16) | 0;

/**
 * Which nodes of the tree may hold an id. A Map would keep a million strings, and stall the server
 * each time it grew. A bucket is a flat list of key, node, key, node.
 */
export class Directory {
    #buckets = Array.from({ length: BUCKETS }, () => []);

    add(key, node) {
        this.#buckets[key & (BUCKETS - 1)].push(key, node);
    }

    remove(key, node) {
        const bucket = this.#buckets[key & (BUCKETS - 1)];
        const at = bucket.findIndex((entry, at) => entry === key && bucket[at + 1] === node);
        bucket.splice(at, 2);
    }

    nodesOf(key) {
        const bucket = this.#buckets[key & (BUCKETS - 1)];
        const nodes = [];
        for (let at = 0; at < bucket.length; at += 2) {
            if (bucket[at] === key) nodes.push(bucket[at + 1]);
        }
        return nodes;
    }
}
