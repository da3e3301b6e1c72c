import type { MotionSample } from '@ms-monitoring/core/walk/motion';
import type { MotionAccess } from './motion';

const STANDARD_GRAVITY = 9.80665;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Safari tells its answer only when asked, so it is remembered for the page's life. */
let answered: MotionAccess | undefined;

export async function motionAccess(): Promise<MotionAccess> {
  if (!('DeviceMotionEvent' in window)) return 'noSensor';
  const permission = await navigator.permissions.query({ name: 'accelerometer' as PermissionName }).catch(() => null);
  return permission && permission.state !== 'prompt' ? permission.state : (answered ?? 'undecided');
}

export async function requestMotionAccess(): Promise<MotionAccess> {
  const motion = window.DeviceMotionEvent as { requestPermission?: () => Promise<PermissionState> } | undefined;
  answered = (await motion?.requestPermission?.()) === 'denied' ? 'refusedThisVisit' : 'granted';
  return motionAccess();
}

export function listenToMotion(onSample: (sample: MotionSample) => void): () => void {
  function read({ accelerationIncludingGravity: force, rotationRate: turn, timeStamp }: DeviceMotionEvent) {
    // A computer without a sensor sends one event with no values.
    if (force?.x == null || force.y === null || force.z === null) return;
    const sample: MotionSample = {
      tMs: timeStamp,
      ax: force.x / STANDARD_GRAVITY,
      ay: force.y / STANDARD_GRAVITY,
      az: force.z / STANDARD_GRAVITY,
    };
    // Unlike orientation angles, these are about x, y and z, in Chromium, WebKit and Gecko alike.
    if (turn?.alpha != null && turn.beta !== null && turn.gamma !== null) {
      sample.gx = turn.alpha * RADIANS_PER_DEGREE;
      sample.gy = turn.beta * RADIANS_PER_DEGREE;
      sample.gz = turn.gamma * RADIANS_PER_DEGREE;
    }
    onSample(sample);
  }
  window.addEventListener('devicemotion', read);
  return () => window.removeEventListener('devicemotion', read);
}
