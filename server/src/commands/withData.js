import { readConfig } from '../platform/config.js';
import { openData } from '../platform/context.js';

/** Runs `work(data)` on the database that the settings name, then closes it. */
export async function withData(work) {
    const data = await openData(readConfig(process.env));
    try {
        return await work(data);
    } finally {
        await data.close();
    }
}
