export function MapHeader() {
    return null;
}
