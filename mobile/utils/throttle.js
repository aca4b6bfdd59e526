/** Runs `work` at once, then at most every `ms`. The last call is never dropped, unless cancelled. */
export function throttle(work, ms) {
    let timer = null;
    let isOwed = false;
    function call() {
        isOwed = timer !== null;
        if (isOwed) return;
        timer = setTimeout(() => {
            timer = null;
            if (isOwed) call();
        }, ms);
        work();
    }
    call.cancel = () => {
        clearTimeout(timer);
        timer = null;
    };
    return call;
}
