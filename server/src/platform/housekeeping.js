const DAY_MS = 24 * 60 * 60 * 1000;
const KEPT_DAYS = { changes: 7, idempotentResults: 2 };

export function scheduleHousekeeping({ db, scheduler }) {
    scheduler.add('housekeeping', '7 * * * *', async () => {
        for (const [table, days] of Object.entries(KEPT_DAYS)) {
            const cutoff = new Date(Date.now() - days * DAY_MS).toISOString();
            await db.deleteFrom(table).where('createdAt', '<', cutoff).execute();
        }
        await db.deleteFrom('sessions').where('expiresAt', '<', new Date().toISOString()).execute();
    });
}
