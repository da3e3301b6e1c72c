import { execFile } from 'node:child_process';
import { cp, mkdtemp, readdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { WEB_DIR } from '../../server/src/paths';

const renamed = (source: string) => source.replace(/-[0-9a-f]{4}([0-9a-f]{28}\.js)/g, '-0000$1');

/** The web build, and a later one in which every script has another name. `webDir` holds one of them at a time. */
export async function twoBuilds() {
  const folder = await mkdtemp(join(tmpdir(), 'ms-builds-'));
  const builds = { first: WEB_DIR, second: join(folder, 'second') };
  await cp(WEB_DIR, builds.second, { recursive: true, filter: (path) => !/\.(js|html|br|gz)$/.test(path) });
  for (const name of await readdir(WEB_DIR, { recursive: true })) {
    if (!/\.(js|html)$/.test(name)) continue;
    await writeFile(join(builds.second, renamed(name)), renamed(await readFile(join(WEB_DIR, name), 'utf8')));
  }
  await promisify(execFile)(process.execPath, ['scripts/build-worker.mjs', builds.second]);

  const webDir = join(folder, 'served');
  async function serve(build: keyof typeof builds) {
    await rm(webDir, { force: true });
    await symlink(builds[build], webDir);
  }
  await serve('first');
  return { webDir, serve, remove: () => rm(folder, { recursive: true }) };
}
