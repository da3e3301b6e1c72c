import { Fact, useFact } from './fact';
import type { Installation, PhoneKind } from './installation';

function phoneInHand(): PhoneKind | undefined {
  const { userAgent, maxTouchPoints } = navigator;
  if (matchMedia('(display-mode: standalone)').matches || ('standalone' in navigator && navigator.standalone)) return;
  if (/Android/.test(userAgent)) return 'android';
  // An iPad calls itself a Mac.
  return /iPhone|iPad/.test(userAgent) || (/Macintosh/.test(userAgent) && maxTouchPoints > 1) ? 'iphone' : undefined;
}

const phone = phoneInHand();
const installation = new Fact<Installation>({ phone });

window.addEventListener('beforeinstallprompt', (event) => {
  // Left alone, Chrome may slide its own offer over a test.
  event.preventDefault();
  const prompt = () => {
    // It works once.
    installation.set({ phone });
    (event as Event & { prompt(): Promise<unknown> }).prompt().catch(() => undefined);
  };
  installation.set({ phone, prompt });
});
window.addEventListener('appinstalled', () => installation.set({ phone, isDone: true }));

export const useInstallation = (): Installation => useFact(installation);
