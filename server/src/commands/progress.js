/** Gives `report(done, total)`, which redraws one line on a terminal and logs each tenth elsewhere. */
export function showProgress(label, output = process.stderr) {
    const steps = output.isTTY ? 100 : 10;
    let shownStep = 0;
    return (done, total) => {
        const step = Math.floor((done / total) * steps);
        if (step === shownStep) return;
        shownStep = step;
        const line = `${label}: ${done.toLocaleString('en')} of ${total.toLocaleString('en')}`;
        output.write(output.isTTY ? `\r${line}${done === total ? '\n' : ''}` : `${line}\n`);
    };
}
