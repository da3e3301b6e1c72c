import type { Listener } from './speech';

// Browsers may send sound to their maker's servers to recognise it, so the web app never listens.
export const canRecogniseSpeech = async (): Promise<boolean> => false;

export const askForMicrophone = async (): Promise<boolean> => false;

export function listen({ onFailed }: Listener): () => void {
  onFailed();
  return () => {};
}
