import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { Builder } from 'selenium-webdriver';
import { waitForServer } from 'selenium-webdriver/http/util';
import { findFreePort } from 'selenium-webdriver/net/portprober';

const FIREFOX_PREFERENCES = {
  // As on a phone: sound needs a tap, and there are motion events.
  'media.autoplay.default': 1,
  'device.sensors.enabled': true,
  // It contacts nothing but the server under test.
  'network.dns.disabled': true,
  'network.proxy.type': 0,
  'network.trr.mode': 5,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'app.normandy.enabled': false,
  'datareporting.healthreport.uploadEnabled': false,
  'datareporting.policy.dataSubmissionEnabled': false,
  'datareporting.usage.uploadEnabled': false,
  'toolkit.telemetry.unified': false,
  'dom.push.connection.enabled': false,
  'media.gmp-manager.updateEnabled': false,
};

function find(name, folders) {
  const path = folders.map((folder) => join(folder, name)).find(existsSync);
  if (!path) throw new Error(`${name} is not installed. The start of .ci/run shows how to get it.`);
  return path;
}
const onPath = (name) => find(name, process.env.PATH.split(delimiter));

async function launch([program, ...args], capabilities) {
  const port = await findFreePort('127.0.0.1');
  const home = mkdtempSync(join(tmpdir(), 'browser-'));
  const service = spawn(program, [...args, `--port=${port}`], {
    detached: true,
    stdio: 'ignore',
    env: { PATH: process.env.PATH, HOME: home, TMPDIR: home, LANG: 'en_GB.UTF-8' },
  });
  const exited = once(service, 'exit');
  async function stop() {
    process.kill(-service.pid);
    await exited;
    rmSync(home, { recursive: true, force: true, maxRetries: 10 });
  }
  try {
    const url = `http://127.0.0.1:${port}`;
    await waitForServer(url, 120_000);
    const driver = await new Builder().usingServer(url).withCapabilities(capabilities).build();
    return { driver, close: () => driver.quit().finally(stop) };
  } catch (error) {
    await stop();
    throw error;
  }
}

export const ENGINES = {
  WebKit: () =>
    launch([onPath('xvfb-run'), '--auto-servernum', onPath('WebKitWebDriver')], {
      browserName: 'MiniBrowser',
      'webkitgtk:browserOptions': {
        binary: find(
          'webkit2gtk-4.1/MiniBrowser',
          readdirSync('/usr/lib').map((folder) => join('/usr/lib', folder)),
        ),
        args: ['--automation', '--media-playback-requires-user-gesture=true', '--autoplay-policy=deny'],
      },
    }),
  Firefox: () =>
    launch([onPath('geckodriver'), '--websocket-port=0'], {
      browserName: 'firefox',
      'moz:firefoxOptions': { binary: onPath('firefox-esr'), args: ['-headless'], prefs: FIREFOX_PREFERENCES },
    }),
};
