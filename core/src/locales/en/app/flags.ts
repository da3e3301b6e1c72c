import type { AbortReason, ContextTag, Flag } from '../../../session/flags';

// Patients and clinicians both read these, so they address neither.
export const flags = {
  briefInterruption: 'The test was interrupted for a moment.',
  timedPartInterrupted: 'A timed part was interrupted for 2 seconds or more.',
  paused: 'The clock was stopped for a short pause.',
  dateCorrected: "The phone's clock was wrong, so this is the best known date.",
  datedInFuture: "The phone's clock was ahead, so the date may be wrong.",

  noMotionData: 'The phone reported no movement data.',
  lowSampleRate: 'The phone reported movement too rarely to count steps.',
  motionGap: 'The phone stopped reporting movement for 2 seconds or more.',
  tooFewSteps: 'Fewer than 40 steps were counted.',
  longRest: 'The walk included 15 seconds or more of rest.',

  handSkipped: 'One hand was not tested.',
  noTouch: 'A hand was tried, but the screen felt no touch from it.',
  handCarriedOver: 'One hand was tested in an earlier attempt, within the same hour.',
  noMultiTouch: 'The screen did not report two fingers at once.',

  scoreTooHigh: 'The score was above 110, which this test cannot accept.',
  lowAccuracy: 'Fewer than half of the answers were correct.',
  longPause: 'There was a pause of more than 10 seconds.',

  brightnessNotForced: 'The app could not set the screen to full brightness.',
  screenLimitReached: 'The smallest letters that this screen can draw were reached, so the true score may be higher.',
  eyeSkipped: 'One eye was not tested.',
  chartsCarriedOver: 'Some charts were read in an earlier attempt, within the same hour.',
} as const satisfies Record<Flag, string>;

export const reasons = {
  leftScreen: 'The test screen was left.',
  inBackground: 'The app was out of view for more than 10 seconds.',
  appClosed: 'The app was closed during the test.',
  stopped: 'The test was stopped early.',
  finishLater: 'Put aside to finish later.',
  tooTired: 'Too tired',
  unsafe: 'Not safe today',
  unwell: 'Unwell, or symptoms are worse',
  inPain: 'In pain',
  noSuitablePlace: 'No suitable place',
  otherReason: 'Another reason',
  neitherHand: 'Unable to use either hand',
  neitherEye: 'Unable to use either eye',
} as const satisfies Record<AbortReason, string>;

export const contextTags = {
  heat: 'Heat',
  infection: 'Infection',
  poorSleep: 'Poor sleep',
  steroids: 'Steroids',
  newMedication: 'New medication',
  helped: 'Someone helping',
} as const satisfies Record<ContextTag, string>;
