/** Browsers keep the model to themselves, so the screen's size tells one device from another. */
export function deviceModel(): string {
  const system = /iPhone|iPad|Android|Mac|Windows/.exec(navigator.userAgent)?.[0] ?? 'Web';
  const sides = [screen.width, screen.height].sort((a, b) => a - b);
  return `${system} browser, ${sides.join(' x ')}`;
}
