/** Opens a route as the browser's own arrows do, which spares loading the app again. */
export const jumpTo = (page, path) =>
    page.evaluate(async (address) => {
        history.pushState(null, '', address);
        dispatchEvent(new PopStateEvent('popstate'));
        await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 }));
    }, path);
