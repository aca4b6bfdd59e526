// npm test [-- part ...]: installs what the tests need, runs them, and ends with one total.
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { installBrowser } from './lib/browser.js';
import { installDependencies } from './lib/install.js';
import { stopWith, succeeds } from './lib/run.js';

const nodeTests = (folder) => ({
    run: (report) =>
        succeeds(
            process.execPath,
            [
                '--test',
                ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
                ...['--test-reporter=tap', `--test-reporter-destination=${report}`],
            ],
            { folder },
        ),
    count(report) {
        const total = (name) =>
            Number(report.match(new RegExp(`^# ${name} (\\d+)`, 'm'))?.[1] ?? 0);
        return { passed: total('pass'), failed: total('fail') + total('cancelled') };
    },
});

const PARTS = {
    lint: { run: () => succeeds('npm', ['run', '--silent', 'lint']) },
    domain: nodeTests('domain'),
    server: nodeTests('server'),
    mobile: {
        run: (report) =>
            succeeds('npx', ['jest', '--json', `--outputFile=${report}`], { folder: 'mobile' }),
        count(report) {
            const { numPassedTests, numFailedTests } = JSON.parse(report);
            return { passed: numPassedTests, failed: numFailedTests };
        },
    },
    e2e: {
        run(report) {
            installBrowser();
            const options = { folder: 'e2e', env: { PLAYWRIGHT_JSON_OUTPUT_NAME: report } };
            return (
                succeeds(process.execPath, ['scripts/build-web.js']) &&
                succeeds('npx', ['playwright', 'test', '--reporter=list,json'], options)
            );
        },
        count(report) {
            const { expected, flaky, unexpected } = JSON.parse(report).stats;
            return { passed: expected + flaky, failed: unexpected };
        },
    },
};

function runPart(name, reports) {
    console.log(`\n── ${name} ──`);
    const report = path.join(reports, name);
    const isGreen = PARTS[name].run(report);
    const { passed, failed } = existsSync(report)
        ? PARTS[name].count(readFileSync(report, 'utf8'))
        : { passed: Number(isGreen), failed: 0 };
    // A part can fail with no test failing, as when a file does not load.
    return { name, passed, failed: Math.max(failed, isGreen ? 0 : 1) };
}

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PARTS);
if (!chosen.every((name) => Object.hasOwn(PARTS, name))) {
    stopWith(`The parts are: ${Object.keys(PARTS).join(', ')}.`);
}

installDependencies();
const reports = mkdtempSync(path.join(tmpdir(), 'expert-market-reports-'));
const results = chosen.map((name) => runPart(name, reports));
rmSync(reports, { recursive: true });

const sumOf = (count) => results.reduce((sum, result) => sum + result[count], 0);
console.log();
for (const { name, passed, failed } of results) {
    console.log(`${name.padEnd(8)}${failed ? 'FAILED' : 'ok'} (${passed} of ${passed + failed})`);
}
console.log(`${sumOf('passed')} passed, ${sumOf('failed')} failed`);
process.exitCode = sumOf('failed') ? 1 : 0;
