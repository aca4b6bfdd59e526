#!/usr/bin/env node
import { InvalidArgumentError, program } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { runCommand } from '../src/commands/failures.js';

const MAX_SEEDED_EXPERTS = 10_000_000;

const SETTINGS_HELP = `
Settings come from the environment. The main ones:
  HOST, PORT     where to serve (127.0.0.1, 3000)
  DATA_DIR       folder of the SQLite database and the media files (./data)
  DATABASE_URL   postgres://… to use PostgreSQL instead
  REDIS_URL      redis://… when several servers share the work
The rest are in docs/operating.md.`;

/** An action that loads its module only when run, and prints what it returns. */
const from =
    (module, name) =>
    async (...args) => {
        const commands = await import(`../src/commands/${module}.js`);
        console.log(await commands[name](...args));
    };

function parseCount(typed) {
    const count = /^(\d+|\d{1,3}([, _]\d{3})+)$/.test(typed) && Number(typed.replace(/\D/g, ''));
    if (count && count <= MAX_SEEDED_EXPERTS) return count;
    throw new InvalidArgumentError(`Give a whole number from 1 to ${MAX_SEEDED_EXPERTS}.`);
}

program
    .name('expert-market')
    .description('Runs and looks after an Expert Market server.')
    .version(manifest.version)
    .addHelpText('after', SETTINGS_HELP);

program
    .command('serve')
    .description('migrate the database, then serve the API, the sockets and the web app')
    .action(from('serve', 'serveFromSettings'));

program
    .command('seed')
    .description('fill an empty database with sample experts, round real cities by population')
    .requiredOption('--experts <count>', 'how many', parseCount)
    .option('--seed <text>', 'the same seed gives the same people', '1')
    .action(from('seed', 'seed'));

const moderator = program.command('moderator').description('choose who moderates');
moderator
    .command('add <email>')
    .description('make a moderator, also while serving; an account id will do for the email')
    .action(from('moderators', 'addModerator'));
moderator
    .command('remove <email>')
    .description('take the right away again')
    .action(from('moderators', 'removeModerator'));
moderator
    .command('list')
    .description('show who they are')
    .action(from('moderators', 'listModerators'));

program
    .command('reset-code <email>')
    .description('print a one-time code with which that person can choose a new password')
    .action(from('passwords', 'resetCode'));

program
    .command('category')
    .description('extend the list of categories')
    .command('add <key>')
    .description('add a category, such as farming, or correct one that you added')
    .requiredOption('--en <label>', 'English label')
    .option('--fr <label>', 'French label (default: the English one)')
    .option('--sw <label>', 'Swahili label (default: the English one)')
    .option('--icon <name>', 'an Ionicons name')
    .action(from('categories', 'addCategory'));

program
    .command('rates')
    .description('keep the exchange rates current')
    .command('import <file>')
    .description('read a JSON file like {"date": "2027-01-31", "perUsd": {"KES": 129.5}}')
    .action(from('rates', 'importRates'));

program
    .command('backup <file>')
    .description('write the database and the media to a new .tar.gz file, also while serving')
    .action(from('backup', 'backUp'));

program
    .command('restore <file>')
    .description('load a backup into an empty database of either kind, with no server running')
    .action(from('restore', 'restore'));

await runCommand(() => program.parseAsync());
