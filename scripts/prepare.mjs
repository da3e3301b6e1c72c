// npm runs this to make the package: for `npm pack`, and for an install from a git URL. It also runs it after
// every install inside a checkout, which needs no build.
import { realpathSync } from 'node:fs';

const { npm_command: command, npm_config_local_prefix: project = '.' } = process.env;
const isOwnInstall = realpathSync(project) === realpathSync('.') && !['pack', 'publish'].includes(command);

// With --global, npm links its temporary clone into place and then deletes it, which would leave a broken command.
if (process.env._PACOTE_NO_PREPARE_ && process.env.npm_config_global === 'true') {
  console.error('npm cannot build a git URL under --global. Run "npm pack URL", then install that file globally.');
  process.exit(1);
}

if (!isOwnInstall) {
  // The build's own npm commands must not inherit the outer one's --global, --prefix or --dry-run.
  for (const option of ['global', 'location', 'prefix', 'dry_run']) delete process.env[`npm_config_${option}`];
  process.argv.push('--build');
  await import('./ready.mjs');
}
