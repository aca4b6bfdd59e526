// A server with scheduled jobs that record each of their runs in the database.
import { randomUUID } from 'node:crypto';
import { serve } from '../commands/serve.js';
import { readConfig } from '../platform/config.js';
import { writeStoredValue } from '../platform/storedValues.js';

const { address } = await serve(readConfig(process.env), ({ db, scheduler }) => {
    const record = (name) => () => writeStoredValue(db, `ran ${name} ${randomUUID()}`, Date.now());
    scheduler.add('yearly', '0 0 1 7 *', record('yearly'));
    scheduler.add('often', '*/2 * * * * *', record('often'));
    scheduler.add('local', '0 0 1 7 *', record('local'), { onEveryServer: true });
});
console.log(`ready at ${address}`);
