// The fixed world grid. At level n the Mercator square is cut into 2^n columns and rows.
import { mercatorX, mercatorY } from '@expert-market/domain/mercator';

/** Positions are whole numbers, so that their sums do not depend on the order of adding. */
export const GRID_BITS = 30;
export const GRID_SIZE = 2 ** GRID_BITS;

const onGrid = (fraction) => Math.min(GRID_SIZE - 1, Math.floor(fraction * GRID_SIZE)) | 0;
export const gridX = (lng) => onGrid(mercatorX(lng));
export const gridY = (lat) => onGrid(mercatorY(lat));

/** The experts counted in one cell. */
export class Group {
    constructor(column, row) {
        this.column = column;
        this.row = row;
        this.count = 0;
        this.sumX = 0;
        this.sumY = 0;
        this.west = Infinity;
        this.south = Infinity;
        this.east = -Infinity;
        this.north = -Infinity;
        /** Where one of its members is packed. That one is the pin if there is no other. */
        this.experts = null;
        this.expertRow = 0;
    }

    addPoint(lat, lng, x, y) {
        this.count += 1;
        this.sumX += x;
        this.sumY += y;
        if (lng < this.west) this.west = lng;
        if (lng > this.east) this.east = lng;
        if (lat < this.south) this.south = lat;
        if (lat > this.north) this.north = lat;
    }

    addGroup(other) {
        this.count += other.count;
        this.sumX += other.sumX;
        this.sumY += other.sumY;
        this.west = Math.min(this.west, other.west);
        this.south = Math.min(this.south, other.south);
        this.east = Math.max(this.east, other.east);
        this.north = Math.max(this.north, other.north);
        this.experts = other.experts;
        this.expertRow = other.expertRow;
    }
}

/** The cells of one level that a bbox touches, each holding a group once it has a member. */
export class GridWindow {
    constructor([west, south, east, north], level) {
        this.level = level;
        this.shift = GRID_BITS - level;
        this.lastColumn = 2 ** level - 1;
        this.firstColumn = gridX(west) >> this.shift;
        this.firstRow = gridY(north) >> this.shift;
        const eastColumn = (gridX(east) >> this.shift) + (west > east ? 2 ** level : 0);
        this.rows = (gridY(south) >> this.shift) - this.firstRow + 1;
        this.size = (eastColumn - this.firstColumn + 1) * this.rows;
        this.cells = [];
        this.groups = [];
    }

    /** The group of the cell that holds a grid position. */
    groupAt(x, y) {
        const column = x >> this.shift;
        const row = y >> this.shift;
        const at =
            ((column - this.firstColumn) & this.lastColumn) * this.rows + row - this.firstRow;
        return this.cells[at] ?? this.#openCell(at, column, row);
    }

    #openCell(at, column, row) {
        const group = new Group(column, row);
        if (this.groups.length === 0) this.cells = new Array(this.size);
        this.cells[at] = group;
        this.groups.push(group);
        return group;
    }

    isOneCell({ west, south, east, north }) {
        const across = (gridX(west) ^ gridX(east)) >> this.shift;
        return across === 0 && (gridY(south) ^ gridY(north)) >> this.shift === 0;
    }
}
