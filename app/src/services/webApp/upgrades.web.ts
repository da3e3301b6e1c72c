import { Fact, useFact } from './fact';

/** The first screen has the connection to itself for this long. */
const HEAD_START_MS = 1500;

const newVersionReady = new Fact(false);
/** Missing in private windows and in the browsers inside some mail apps. */
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;

/** Starts to store the server's version if that is new, and returns its worker. */
async function fetchNewest(): Promise<ServiceWorker | null | undefined> {
  try {
    const registration = await workers?.register('/sw.js');
    if (!registration?.installing) await registration?.update();
    return registration?.installing ?? registration?.waiting;
  } catch {
    // Offline or refused: the app runs on as it is.
    return null;
  }
}

/** Scripts are named by their content, so the stored page names this page's only if it is the same build. */
async function compareWithStored(): Promise<void> {
  const stored = await (await fetch('/index.html')).text();
  const own = [...document.querySelectorAll('script[src^="/_expo/"][defer]')];
  newVersionReady.set(own.some((script) => !stored.includes(script.getAttribute('src') ?? '')));
}

export function keepForOffline(): (() => void) | undefined {
  if (__DEV__ || !workers) return;
  const listening = new AbortController();
  const { signal } = listening;
  workers.addEventListener('controllerchange', () => compareWithStored().catch(() => undefined), { signal });
  // An installed app can stay open for weeks without loading a page.
  document.addEventListener('visibilitychange', () => document.hidden || fetchNewest(), { signal });
  window.addEventListener('online', fetchNewest, { signal });
  const timer = setTimeout(fetchNewest, HEAD_START_MS);
  return () => {
    listening.abort();
    clearTimeout(timer);
  };
}

export const useNewVersionReady = (): boolean => useFact(newVersionReady);

export async function openNewVersion(): Promise<void> {
  const askedAt = location.href;
  const worker = await fetchNewest();
  while (worker?.state === 'installing' || worker?.state === 'installed') {
    await new Promise((changed) => worker.addEventListener('statechange', changed, { once: true }));
  }
  // During a slow download the reader may have gone on to a test.
  if (location.href === askedAt) location.reload();
}

export async function wasReplaced(failure: unknown): Promise<boolean> {
  // Expo's loader names the script, but a script element does not tell a 404 from a lost connection.
  if (!(failure instanceof Error && 'request' in failure && typeof failure.request === 'string')) return false;
  const reply = await fetch(failure.request, { method: 'HEAD' }).catch(() => null);
  if (reply?.status === 404) newVersionReady.set(true);
  return reply?.status === 404;
}
