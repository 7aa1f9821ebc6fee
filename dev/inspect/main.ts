import { join } from 'node:path';
import { exitWithMessage, runNamedCommand } from '../runNamedCommand';

runNamedCommand(join(__dirname, 'commands'), process.argv.slice(2)).catch(exitWithMessage);
