import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareTemporary } from './files';

/** iOS ignores a page's own margins. In points. */
const MARGINS = { left: 30, right: 30, top: 30, bottom: 30 };

/** Makes a PDF on the phone and offers it on the share sheet, which can also print it. No copy stays behind. */
export function printPage(html: string, name: string): Promise<void> {
  return shareTemporary(`${name}.pdf`, 'application/pdf', async (destination) => {
    const printed = new File((await printToFileAsync({ html, margins: MARGINS })).uri);
    try {
      await printed.move(destination);
    } catch (error) {
      printed.delete();
      throw error;
    }
  });
}
