/** In this order, since each browser also claims to be those after it. */
const BROWSERS = {
  Edge: /Edg/,
  Opera: /OPR/,
  Samsung: /Samsung/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Chromebook: /CrOS/,
  Mac: /Mac/,
  Windows: /Windows/,
  Linux: /Linux/,
};

const firstMatch = (table: Record<string, RegExp>) =>
  Object.entries(table).find(([, sign]) => sign.test(navigator.userAgent))?.[0];

/** For the list of signed-in devices. It has only proper names, so it reads in every language. */
export const deviceName = (): string => [BROWSERS, SYSTEMS].map(firstMatch).filter(Boolean).join(', ');

/** Browsers keep the model to themselves, so the screen's size tells one device from another. */
export function deviceModel(): string {
  const system = /iPhone|iPad|Android|Mac|Windows/.exec(navigator.userAgent)?.[0] ?? 'Web';
  const sides = [screen.width, screen.height].sort((a, b) => a - b);
  return `${system} browser, ${sides.join(' x ')}`;
}
