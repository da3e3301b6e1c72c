import type { MotionSample } from '@ms-monitoring/core/walk/motion';
import { Accelerometer, DeviceMotion, Gyroscope } from 'expo-sensors';

/** `denied` is a setting that can be changed. Safari has none, and keeps a refusal until it is closed. */
export type MotionAccess = 'granted' | 'undecided' | 'denied' | 'refusedThisVisit' | 'noSensor';

const INTERVAL_MS = 10;
/** Repeating a dead gyroscope's last reading would make up turns. */
const STALE_ROTATION_S = 0.5;

// Accelerometer always reports permission granted. Only DeviceMotion really asks.
async function accessFrom(
  permission: () => ReturnType<typeof DeviceMotion.getPermissionsAsync>,
): Promise<MotionAccess> {
  if (!(await Accelerometer.isAvailableAsync())) return 'noSensor';
  const { granted, status } = await permission();
  if (granted) return 'granted';
  return status === 'undetermined' ? 'undecided' : 'denied';
}

export const motionAccess = (): Promise<MotionAccess> => accessFrom(() => DeviceMotion.getPermissionsAsync());

export const requestMotionAccess = (): Promise<MotionAccess> =>
  accessFrom(() => DeviceMotion.requestPermissionsAsync());

/** Both sensors share the phone's axes and a clock of their own; rotation is in rad/s. Returns a function to stop. */
export function listenToMotion(onSample: (sample: MotionSample) => void): () => void {
  let rotation: Pick<MotionSample, 'gx' | 'gy' | 'gz'> = {};
  let rotatedAtS = 0;
  Accelerometer.setUpdateInterval(INTERVAL_MS);
  Gyroscope.setUpdateInterval(INTERVAL_MS);
  const subscriptions = [
    Gyroscope.addListener(({ x, y, z, timestamp }) => {
      rotation = { gx: x, gy: y, gz: z };
      rotatedAtS = timestamp;
    }),
    Accelerometer.addListener(({ x, y, z, timestamp }) =>
      onSample({
        tMs: timestamp * 1000,
        ax: x,
        ay: y,
        az: z,
        ...(timestamp - rotatedAtS < STALE_ROTATION_S && rotation),
      }),
    ),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
