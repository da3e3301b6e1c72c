import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { syntheticSession } from '@ms-monitoring/core/synthetic/session';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { softwarePasskey } from '../../server/test/passkeys/authenticator';
import { clientOf } from '../../server/test/support/client';
import { runCli, spawnServer } from '../../server/test/support/cliProcess';
import { ALL_ON } from '../../server/test/support/people';
import { installPackage, run } from './install';

const CREATE =
  'facility create --json --name Synthetic --country FR --timezone UTC --phone 0199 --emergency-phone 112 --clinician c@example.org';

async function signIn(server, email) {
  const from = server.output().length;
  await clientOf(server.url).ok('requestCode', { body: { email } });
  const [, code] = await server.printed(/Sign-in code: (\d{6})\n/, from);
  const { token, account } = await clientOf(server.url).ok('verifyCode', { body: { email, code } });
  return { id: account.user.id, ...clientOf(server.url, token) };
}

describe.each(['file', 'git'])('installed from %s', (from) => {
  let folder, command, remove, server, env;
  beforeAll(async () => {
    ({ folder, command, remove } = await installPackage(from));
    env = { DATA_DIR: join(folder, 'data') };
    server = await spawnServer(env, [command]);
  });
  afterAll(async () => {
    await server?.stop();
    await remove?.();
  });

  test('it brings one command, one dependency and no demo', async () => {
    const modules = join(folder, 'node_modules');
    const { packages } = JSON.parse(await readFile(join(modules, '.package-lock.json'), 'utf8'));
    expect(Object.keys(packages)).toEqual(['node_modules/@electric-sql/pglite', 'node_modules/ms-monitoring']);
    expect(await readdir(join(modules, '.bin'))).toEqual(['ms-monitoring']);
    const bundle = join(modules, 'ms-monitoring', 'dist', 'server');
    for (const file of await readdir(bundle)) {
      expect(/\/demo\/enter|Synthetic (clinic|phone)/.test(await readFile(join(bundle, file), 'utf8')), file).toBe(
        false,
      );
    }
  });

  test.each(['start', 'facility create', 'instrument load', 'backup', 'restore'])('%s has --help', async (words) => {
    const { stdout } = await run(folder, command, ...words.split(' '), '--help');
    expect(stdout).toContain(`Usage: ms-monitoring ${words}`);
  });

  test('a bad setting stops it with its name', async () => {
    const refused = await runCli(['start'], { ...env, TRUST_PROXY: 'yes' }, [command]);
    expect(refused).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/^TRUST_PROXY must/) });
  });

  test('it serves the web app with its scripts and fonts, compressed and cached for good', async () => {
    const page = await fetch(`${server.url}/app/join/ABCD2345`);
    expect(page.headers.get('cache-control')).toBe('no-cache');
    expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");
    const scripts = [...(await page.text()).matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
    const fetchAsset = async (path) => {
      const response = await fetch(server.url + path, { headers: { 'accept-encoding': 'br' } });
      expect(Object.fromEntries(response.headers), path).toMatchObject({
        'content-encoding': 'br',
        'cache-control': 'public, max-age=31536000, immutable',
        vary: 'accept-encoding',
      });
      return response.text();
    };
    const code = (await Promise.all(scripts.map(fetchAsset))).join();
    const fonts = code.match(/\/assets\/[^"']+\.ttf/g);
    expect(fonts.length).toBeGreaterThan(0);
    await Promise.all(fonts.map(fetchAsset));
  });

  test('the web app can be installed, and its worker can fetch every file that it lists', async () => {
    const invitation = `${server.url}/app/join/ABCD2345`;
    const page = await (await fetch(invitation)).text();
    const linked = (rel) => new URL(page.match(`rel="${rel}" href="([^"]+)"`)[1], invitation);
    const manifest = await (await fetch(linked('manifest'))).json();
    expect(manifest).toMatchObject({ name: 'Home Checks', display: 'standalone', start_url: '/app/?join=ABCD2345' });
    for (const icon of [linked('apple-touch-icon'), ...manifest.icons.map(({ src }) => server.url + src)]) {
      expect((await (await fetch(icon)).blob()).type).toBe('image/png');
    }

    const reply = await fetch(`${server.url}/sw.js`);
    expect(reply.headers.get('cache-control')).toBe('no-cache');
    const worker = await reply.text();
    expect(worker).toContain(createHash('sha256').update(page).digest('base64'));
    const files = [...worker.matchAll(/\burl:"([^"]+)"/g)].map(([, path]) => path);
    expect(files.filter((path) => /(DexterityScreen.*\.js|\.wav)$/.test(path))).toHaveLength(4);
    for (const path of files) expect((await fetch(`${server.url}/${path}`, { method: 'HEAD' })).status, path).toBe(200);
  });

  test('a walk reaches the clinician, a passkey works, and both survive a backup and restore', async () => {
    const { patientCode, invitations } = JSON.parse((await runCli(CREATE.split(' '), env, [command])).stdout);
    const patient = await signIn(server, 'p@example.org');
    await patient.ok('enrol', { body: { code: patientCode.code } });
    await patient.ok('putConsent', { body: { ...ALL_ON, displayName: 'Ada Synthetic' } });
    await patient.ok('uploadSession', { body: syntheticSession('walk', { patientId: patient.id, score: 224 }) });
    const passkey = softwarePasskey(new URL(patientCode.link).origin);
    await patient.ok('addPasskey', {
      body: { response: passkey.create((await patient.ok('newPasskeyOptions')).options) },
    });
    const clinician = await signIn(server, 'c@example.org');
    await clinician.ok('enrol', { body: { code: invitations[0].code, displayName: 'Dr Synthetic' } });
    expect((await clinician.ok('listPatients')).patients).toMatchObject([{ initials: 'AS', hasNewResults: true }]);

    const file = join(folder, 'backup.gz');
    const moved = { DATA_DIR: join(folder, 'moved'), RECEIPTS_DIR: join(env.DATA_DIR, 'erasure-receipts') };
    expect((await runCli(['backup', file], env, [command])).stdout).toContain('Sessions: 1.');
    expect((await runCli(['restore', file], moved, [command])).stdout).toContain('Sessions: 1.');
    const restored = await spawnServer(moved, [command]);
    onTestFinished(() => restored.stop());
    const { options } = await clientOf(restored.url).ok('passkeySignInOptions');
    const response = passkey.get(options, { origin: restored.url.replace('127.0.0.1', 'localhost') });
    const { token } = await clientOf(restored.url).ok('passkeySignIn', { body: { response } });
    expect((await clientOf(restored.url, token).ok('listSessions')).sessions).toMatchObject([
      { results: [{ steps: 224 }] },
    ]);
  });
});
