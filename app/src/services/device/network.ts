import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

// Left on, netinfo probes a Google address. The app contacts no host but its API.
NetInfo.configure({ reachabilityShouldRun: () => false });

// In Chromium, netinfo listens only for a change in the connection's quality, which need not come with these.
if (Platform.OS === 'web') {
  for (const event of ['online', 'offline']) window.addEventListener(event, () => void NetInfo.refresh());
}

/** Reports changes only, from an assumed start online: netinfo repeats each one two or three times. */
export function watchOnline(onChange: (online: boolean) => void): () => void {
  let online = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (online === (isConnected !== false)) return;
    online = !online;
    onChange(online);
  });
}
