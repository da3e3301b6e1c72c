import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Android closes the sheet once an app is chosen, and that app may read the file only afterwards. */
const KEPT_AFTER_SHEET_MS = Platform.OS === 'android' ? 5 * 60_000 : 0;

const outgoing = () => new Directory(Paths.cache, 'outgoing');
let removal: ReturnType<typeof setTimeout> | undefined;

/** Never throws: a file that cannot be removed now is tried again at the next launch. */
export function clearSharedFiles(): void {
  clearTimeout(removal);
  try {
    outgoing().delete();
  } catch {
    // Usually there is nothing to remove.
  }
}

/** Opens the share sheet on a temporary file that `fill` writes, and removes the file afterwards. */
export async function shareTemporary(name: string, mimeType: string, fill: (file: File) => unknown): Promise<void> {
  clearSharedFiles();
  try {
    outgoing().create({ idempotent: true });
    const file = new File(outgoing(), name);
    await fill(file);
    await shareAsync(file.uri, { mimeType });
    removal = setTimeout(clearSharedFiles, KEPT_AFTER_SHEET_MS);
  } catch (error) {
    clearSharedFiles();
    throw error;
  }
}

export const shareFile = ({ name, mimeType, text }: TextFile): Promise<void> =>
  shareTemporary(name, mimeType, (file) => file.write(text));
