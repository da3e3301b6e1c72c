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

/** Opens the share sheet, and removes the temporary file when it closes. */
export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  try {
    outgoing().create({ idempotent: true });
    const file = new File(outgoing(), name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  } finally {
    await clearSharedFiles();
  }
}
