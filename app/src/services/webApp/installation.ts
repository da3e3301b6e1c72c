export type PhoneKind = 'iphone' | 'android';

export interface Installation {
  /** Set only in a phone's or tablet's browser, from which the app can be added to the home screen. */
  phone?: PhoneKind;
  /** Opens the browser's own dialog, where it has one. */
  prompt?: () => void;
  /** It has been installed from this page. */
  isDone?: boolean;
}

export const useInstallation = (): Installation => ({});
