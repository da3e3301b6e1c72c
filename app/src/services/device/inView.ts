import { AppState, Platform } from 'react-native';

let ownDialogs = 0;

/** On Android a dialog is a window of its own, and takes the focus as the notification shade does. Returns its end. */
export function noteOwnDialog(): () => void {
  ownDialogs++;
  return () => void ownDialogs--;
}

/** Tells when the app is left or covered, and when it is back. Under Android's shade it stays "active", and only blurs. */
export function watchInView(onChange: (inView: boolean) => void): () => void {
  const state = { active: true, focused: true };
  const update = (change: Partial<typeof state>) => {
    Object.assign(state, change);
    onChange(state.active && state.focused);
  };
  const subscriptions = [AppState.addEventListener('change', (status) => update({ active: status === 'active' }))];
  if (Platform.OS === 'android') {
    subscriptions.push(
      AppState.addEventListener('blur', () => update({ focused: ownDialogs > 0 })),
      AppState.addEventListener('focus', () => update({ focused: true })),
    );
  }
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
