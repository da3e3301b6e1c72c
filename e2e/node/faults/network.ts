import { seededRandom, type Random } from '@ms-monitoring/core/random';
import axios, { type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { TIMEOUT_MS } from '../../../app/src/services/api/client';
import type { Phone } from './phone';

const http = axios.getAdapter('http');

export const adapterTo =
  (url: () => string): AxiosAdapter =>
  (config) =>
    http({ ...config, baseURL: url(), proxy: false });

export const NETWORK_FAULTS = [
  'requestLost',
  'replyLost',
  'timeOut',
  'timeOutAfterCommit',
  'gatewayError',
  'captivePortal',
  'killedInFlight',
] as const;
type NetworkFault = (typeof NETWORK_FAULTS)[number];

const FAULT_RATE = 0.2;

const page = (config: InternalAxiosRequestConfig, status: number) =>
  ({ status, data: '<html>Welcome</html>', headers: { 'content-type': 'text/html' }, config }) as AxiosResponse;

/** What lies between one phone and the server. */
export class FaultyNetwork {
  online = true;
  faulty = true;
  // A stream for each path, so that the order of parallel requests does not change which of them fail.
  private readonly streams = new Map<string, Random>();

  constructor(
    private readonly seed: number,
    private readonly forward: AxiosAdapter,
    private readonly phone: () => Phone,
    private readonly onFault: (fault: NetworkFault) => void,
  ) {}

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.online) throw new Error('Network Error');
    const fault = this.draw(`${config.method} ${config.url}`);
    if (!fault) return this.forward(config);
    this.onFault(fault);
    if (fault === 'gatewayError') return page(config, 502);
    if (fault === 'captivePortal') return page(config, 200);
    if (fault !== 'requestLost' && fault !== 'timeOut') await this.forward(config);
    if (fault === 'killedInFlight') this.phone().kill();
    if (!fault.startsWith('timeOut')) throw new Error('Network Error');
    // Only the client's own abort ends this request.
    return new Promise((_, reject) => {
      if (config.signal.aborted) reject(new Error('canceled'));
      config.signal.addEventListener('abort', () => reject(new Error('canceled')));
      this.phone().clock.advance(TIMEOUT_MS);
    });
  };

  private draw(path: string): NetworkFault | undefined {
    if (!this.streams.has(path)) {
      this.streams.set(path, seededRandom([...path].reduce((hash, c) => (hash * 31 + c.charCodeAt(0)) | 0, this.seed)));
    }
    const roll = this.streams.get(path)();
    return this.faulty ? NETWORK_FAULTS[Math.floor((roll / FAULT_RATE) * NETWORK_FAULTS.length)] : undefined;
  }
}
