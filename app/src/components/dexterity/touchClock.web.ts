/** When the touch happened, however long a busy page kept its event waiting. */
export function touchTimeMs(): number {
  return window.event?.timeStamp ?? performance.now();
}
