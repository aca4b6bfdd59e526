/** A typed array of `valueOf(item, row)`. Several times faster than the array's own `from`. */
export function column(Type, items, valueOf) {
    const values = new Type(items.length);
    for (let row = 0; row < items.length; row++) values[row] = valueOf(items[row], row);
    return values;
}
