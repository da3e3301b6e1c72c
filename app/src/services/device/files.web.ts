import type { TextFile } from './files';

/** A download leaves no temporary file. */
export function clearSharedFiles(): void {}

export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  // Safari starts the download only after this task has ended.
  setTimeout(() => URL.revokeObjectURL(link.href), 10_000);
}
