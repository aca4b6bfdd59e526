/** Opens a route as the browser's own arrows do, which spares loading the app again. */
export const jumpTo = (page, path) =>
    page.evaluate((address) => {
        history.pushState(null, '', address);
        dispatchEvent(new PopStateEvent('popstate'));
    }, path);
