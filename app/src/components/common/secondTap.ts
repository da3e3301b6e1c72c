import { isSameTouch, type Contact } from '@ms-monitoring/core/tremorGuard';
import type { GestureResponderEvent } from 'react-native';

/** A press this long after a finger landed is either held on purpose or not that finger's. */
const LONGEST_BOUNCE_MS = 1000;

// One memory for all buttons, since a second tap usually lands on the next page's.
let landed: Contact | undefined;
let lifted: Contact | undefined;

// A phone's events carry `timestamp`, and a browser's `timeStamp`.
const timeOf = (event: GestureResponderEvent) => event.nativeEvent.timestamp ?? event.timeStamp;

export function noteLanding(event: GestureResponderEvent): void {
  const touch = event.nativeEvent.changedTouches[0];
  landed = touch && { x: touch.pageX, y: touch.pageY, atMs: timeOf(event) };
}

/** Call it once for each press. True for a finger's bounce and the second half of a double click. */
export function isSecondTap(press?: GestureResponderEvent): boolean {
  const finger = landed;
  landed = undefined;
  // In a browser, Enter on anything but a button gives the bare key event.
  if (!press?.nativeEvent) return false;
  const {
    pageX,
    pageY,
    detail: clickCount = 1,
  }: { pageX?: number; pageY: number; detail?: number } = press.nativeEvent;
  // Keyboards and screen readers press without pointing.
  if (pageX === undefined || clickCount === 0) return false;
  if (!finger || timeOf(press) - finger.atMs > LONGEST_BOUNCE_MS) return clickCount > 1;

  const bounced = lifted !== undefined && isSameTouch(lifted, finger);
  lifted = { x: pageX, y: pageY, atMs: timeOf(press) };
  return bounced;
}
