import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { FileContent } from '../device';

const exportDirectory = new Directory(Paths.cache, 'exports');

export async function saveFile({ name, mimeType, bytes }: FileContent): Promise<void> {
  exportDirectory.create({ idempotent: true });
  const file = new File(exportDirectory, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

/**
 * The files hold personal data and are not encrypted. They are deleted at the next launch, because the
 * receiving app may still be reading one when the share sheet closes.
 */
export function deleteSavedFiles(): void {
  if (exportDirectory.exists) exportDirectory.delete();
}

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS rejects when the dialog is closed without printing.
    if (!(error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE')) throw error;
  }
}
