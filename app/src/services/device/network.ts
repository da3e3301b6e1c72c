import NetInfo from '@react-native-community/netinfo';

// Left on, netinfo probes a Google address. The app contacts no host but its API.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports changes only, from an assumed start online: netinfo repeats each one two or three times. */
export function watchOnline(onChange: (online: boolean) => void): () => void {
  let online = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (online === (isConnected !== false)) return;
    online = !online;
    onChange(online);
  });
}
