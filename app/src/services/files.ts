import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

const outgoing = () => new Directory(Paths.cache, 'outgoing');

/** Removes a file that was left behind because the app was closed with the share sheet open. */
export async function clearSharedFiles(): Promise<void> {
  if (outgoing().exists) outgoing().delete();
}

/** Opens the share sheet on a temporary file that `fill` writes, and removes the file when the sheet closes. */
export async function shareTemporary(name: string, mimeType: string, fill: (file: File) => unknown): Promise<void> {
  try {
    outgoing().create({ idempotent: true });
    const file = new File(outgoing(), name);
    await fill(file);
    await shareAsync(file.uri, { mimeType });
  } finally {
    await clearSharedFiles();
  }
}

export const shareFile = ({ name, mimeType, text }: TextFile): Promise<void> =>
  shareTemporary(name, mimeType, (file) => file.write(text));
