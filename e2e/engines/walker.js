/* global window, document, HTMLMediaElement */
// Runs in the page. It walks with the phone, notes each cue that sounds, and hurries the clock between start and end.
const realNow = performance.now.bind(performance);
const realTimeout = window.setTimeout.bind(window);
let clock = { realMs: 0, shownMs: 0, speed: 1 };
performance.now = () => clock.shownMs + (realNow() - clock.realMs) * clock.speed;

// WebKit for Linux has no sensors. The app looks for one again on coming back into view.
window.DeviceMotionEvent ??= class {};
window.setVisibility = (value) => {
  Object.defineProperty(document, 'visibilityState', { value, configurable: true });
  document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
};

let sampledMs = performance.now();
function moveUntilNow() {
  for (; sampledMs < performance.now(); sampledMs += 20) {
    const y = 9.8 + 2.5 * Math.sin((2 * Math.PI * sampledMs) / 600);
    const event = Object.assign(new Event('devicemotion'), {
      accelerationIncludingGravity: { x: 0, y, z: 0 },
      rotationRate: { alpha: 0, beta: sampledMs % 12_000 < 3000 ? 60 : 0, gamma: 0 },
    });
    window.dispatchEvent(Object.defineProperty(event, 'timeStamp', { value: sampledMs }));
  }
}
setInterval(moveUntilNow, 50);
window.setTimeout = (run, ms = 0, ...args) =>
  realTimeout(() => {
    moveUntilNow();
    run(...args);
  }, ms / clock.speed);

window.cuesHeard = new Promise((resolve) => {
  const heard = [];
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    const playing = play.call(this);
    if (this.muted) return playing;
    const [, cue] = this.src.match(/(\w+)(\.\w+)?\.wav/);
    clock = { shownMs: performance.now(), realMs: realNow(), speed: cue === 'end' ? 1 : 8 };
    heard.push(playing.then(() => cue, String));
    if (cue === 'halfway')
      window.control = play.call(new window.Audio(this.src)).then(
        () => 'played',
        ({ name }) => name,
      );
    if (cue === 'end') resolve(Promise.all(heard));
    return playing;
  };
});
