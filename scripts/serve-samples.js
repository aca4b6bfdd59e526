// The sample world alone, with nothing installed or built first.
import { runCommand } from '../server/src/commands/failures.js';
import { serveSampleWorld } from '../server/src/commands/sampleWorld.js';

await runCommand(async () => {
    const { address } = await serveSampleWorld(process.env);
    console.log(`\nThe Expert Market sample world is ready at ${address}`);
});
