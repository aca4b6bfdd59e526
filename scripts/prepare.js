// npm runs this after an install and before a pack. Only a package needs the web app built.
import path from 'node:path';
import { buildWebIfStale } from './build-web.js';
import { ROOT } from './lib/run.js';

const { npm_command: command, npm_config_local_prefix: project } = process.env;
const isPacking = command === 'pack' || command === 'publish';
const isForAnotherProject = path.relative(ROOT, project) !== '';

if (isPacking || isForAnotherProject) buildWebIfStale();
