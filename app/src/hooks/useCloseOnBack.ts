/** On a phone, `Modal` itself answers the back button. */
export function useCloseOnBack(_close: () => void): void {}
