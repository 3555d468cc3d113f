import { execSync } from 'node:child_process';

// npm runs `prepare` to pack this project or install it from git, but also after installing its own packages.
const { npm_command: command, INIT_CWD: startedIn } = process.env;
const installingOwnPackages = ['ci', 'install'].includes(command) && startedIn === process.cwd();

if (!installingOwnPackages) execSync('npm run --silent build', { stdio: ['ignore', 2, 2] });
