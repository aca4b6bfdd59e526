#!/usr/bin/env node
import { program } from 'commander';
import { OperatorError, readConfig } from '../src/platform/config.js';

program.name('expert-market').description('Runs and looks after an Expert Market server.');

program
    .command('serve')
    .description('migrate the database, then serve the API, the sockets and the web app')
    .action(async () => {
        const { serve } = await import('../src/commands/serve.js');
        const { address } = await serve(readConfig(process.env));
        console.log(`Expert Market is ready at ${address}`);
    });

try {
    await program.parseAsync();
} catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    program.error(error.message);
}
