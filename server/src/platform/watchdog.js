const TICK_MS = 1000;
const PATIENCE_TICKS = 5;

/**
 * Notices a link that has gone silent without closing, as when a machine loses power. Calls `probe`
 * each second, and `giveUp` after five with no `heard()`. It counts ticks rather than time, so that
 * a stall of this process is not blamed on the link.
 */
export function startWatchdog({ probe, giveUp }) {
    let silentTicks = 0;
    const timer = setInterval(() => {
        if (++silentTicks % PATIENCE_TICKS === 0) giveUp();
        probe();
    }, TICK_MS).unref();
    return {
        heard: () => (silentTicks = 0),
        stop: () => clearInterval(timer),
    };
}
