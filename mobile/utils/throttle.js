/**
 * Runs `work` at once, then no sooner than `ms` after it last finished, so slow work never piles
 * up. The last call is never dropped, unless cancelled.
 */
export function throttle(work, ms) {
    let timer;
    let isBusy = false;
    let isOwed = false;
    let isCancelled = false;

    function rested() {
        isBusy = false;
        if (isOwed) call();
    }

    async function call() {
        isOwed = isBusy;
        if (isBusy || isCancelled) return;
        isBusy = true;
        try {
            await work();
        } finally {
            if (!isCancelled) timer = setTimeout(rested, ms);
        }
    }

    call.cancel = () => {
        isCancelled = true;
        clearTimeout(timer);
    };
    return call;
}
