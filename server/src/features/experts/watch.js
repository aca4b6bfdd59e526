import { createMatcher } from '@expert-market/domain/filterRules';
import { bboxContains } from '@expert-market/domain/geo';
import { matchesWords, searchTerms, searchText } from '@expert-market/domain/wordSearch';
import { isBlocked } from '../../platform/visibility.js';
import { toPin } from './records.js';
import { findMarkers, toMapAnswer, toSearch } from './search.js';

const isSameCluster = (a, b) =>
    a.count === b.count &&
    a.lat === b.lat &&
    a.lng === b.lng &&
    a.bbox.every((side, at) => side === b.bbox[at]);

const byId = (markers) => new Map(markers.map((marker) => [marker.id, marker]));

const isSameSet = (a, b) => a.size === b.size && [...a].every((member) => b.has(member));

/** One socket's view of the map, with the markers that it was last sent. */
export class Watch {
    constructor({ tree, catalog }, socket, query) {
        this.tree = tree;
        this.catalog = catalog;
        this.socket = socket;
        this.query = query;
        this.bbox = query.bbox;
        this.terms = searchTerms(query.q);
        this.search = toSearch(catalog, socket.viewer, query);
        this.markers = findMarkers(tree, this.search);
        /** Set from a change until its update is sent. */
        this.isStale = false;
        this.restsUntil = 0;
    }

    get answer() {
        return toMapAnswer(this.markers);
    }

    /** Whether someone on the map is among the matches, be it a pin or inside a cluster. */
    shows(expert) {
        return (
            bboxContains(this.bbox, expert.lat, expert.lng) &&
            !isBlocked(this.search, expert.id) &&
            createMatcher(this.search.filters, this.tree.rates)(expert) &&
            matchesWords(
                this.terms,
                searchText(...expert.workWords),
                searchText(expert.displayName),
            )
        );
    }

    /** Takes in the viewer's current point, currency and blocks. Gives whether they changed. */
    followViewer() {
        const { filters, blockedIds } = this.search;
        this.search = toSearch(this.catalog, this.socket.viewer, this.query);
        return (
            ['lat', 'lng', 'currency'].some((key) => filters[key] !== this.search.filters[key]) ||
            !isSameSet(blockedIds, this.search.blockedIds)
        );
    }

    /** The pin:update from the markers last sent to the present ones. */
    advance() {
        const experts = byId(this.markers.experts);
        const clusters = byId(this.markers.clusters);
        const next = findMarkers(this.tree, this.search);
        const kept = byId([...next.experts, ...next.clusters]);
        this.markers = next;
        return {
            watchId: this.query.watchId ?? null,
            total: next.total,
            pins: next.experts
                .filter((expert) => experts.get(expert.id)?.revision !== expert.revision)
                .map(toPin),
            clusters: next.clusters.filter(
                (cluster) =>
                    !clusters.has(cluster.id) || !isSameCluster(cluster, clusters.get(cluster.id)),
            ),
            removed: [...experts.keys(), ...clusters.keys()].filter((id) => !kept.has(id)),
        };
    }
}
