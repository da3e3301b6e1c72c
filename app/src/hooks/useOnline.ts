import { useEffect, useState } from 'react';
import { watchOnline } from '../services/device/network';

/** Whether the device has a network. Use it to explain, never to block a request. */
export function useOnline(): boolean {
  const [online, setOnline] = useState(true);
  useEffect(() => watchOnline(setOnline), []);
  return online;
}
