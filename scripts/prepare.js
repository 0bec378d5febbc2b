/**
 * npm runs this to pack the project, also when it installs it from a git URL.
 * It runs it after an install in the checkout too, which needs no build.
 */
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';
import { build } from './lib/build.js';
import { ROOT } from './lib/shell.js';

const { npm_command: command, INIT_CWD: calledFrom = ROOT } = process.env;
const isPacking = command === 'pack' || command === 'publish';
const isInCheckout = (realpathSync(calledFrom) + sep).startsWith(ROOT);

if (isPacking || !isInCheckout) await build();
