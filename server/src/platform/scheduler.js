import { Cron } from 'croner';

/** Jobs also run at start, to make up for downtime, so each must be safe to repeat. */
export function createScheduler({ db, log }) {
    const jobs = new Map();
    const running = new Set();
    const timers = [];

    // Servers race to write the same due time; the one whose write lands runs the job.
    async function claim(name, turn) {
        const json = JSON.stringify(turn);
        const claimed = await db
            .insertInto('storedValues')
            .values({ key: `job:${name}`, json })
            .onConflict((conflict) =>
                conflict.column('key').doUpdateSet({ json }).where('storedValues.json', '!=', json),
            )
            .returning('key')
            .executeTakeFirst();
        return claimed !== undefined;
    }

    async function runIfDue(name, timer) {
        const { work, onEveryServer } = jobs.get(name);
        const attempt = Promise.resolve(onEveryServer || claim(name, timer.nextRun()))
            .then((isOurs) => isOurs && work())
            .catch((err) => log.error({ err, job: name }, 'scheduled job failed'));
        running.add(attempt);
        await attempt;
        running.delete(attempt);
    }

    return {
        /** One server runs each turn, unless the job looks after a machine's own disk. */
        add: (name, pattern, work, { onEveryServer } = {}) =>
            jobs.set(name, { pattern, work, onEveryServer }),
        run: (name) => jobs.get(name).work(),
        start() {
            for (const [name, { pattern }] of jobs) {
                const options = { protect: true, timezone: 'UTC' };
                const timer = new Cron(pattern, options, (self) => runIfDue(name, self));
                timers.push(timer);
                timer.trigger();
            }
        },
        async stop() {
            timers.forEach((timer) => timer.stop());
            await Promise.all(running);
        },
    };
}
