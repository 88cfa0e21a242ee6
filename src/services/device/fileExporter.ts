import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import orderBy from 'lodash/orderBy';
import { captureRef } from 'react-native-view-shot';

import type { FileExporter } from '../services';

/**
 * Earlier exports that stay in the cache. On Android the receiving app may read a file after the
 * share sheet has closed, as a mail draft does, so the latest ones are not deleted.
 */
const RETAINED_FILE_COUNT = 4;

/** Deletes the oldest exports and writes a new one. Returns its URI. */
async function writeOutputFile(fileName: string, base64: string): Promise<string> {
  const outputDirectory = new Directory(Paths.cache, 'exports');
  outputDirectory.create({ idempotent: true });

  const files = outputDirectory.list().filter((entry) => entry instanceof File);
  const staleFiles = orderBy(files, (file) => file.lastModified, 'desc').slice(RETAINED_FILE_COUNT);
  for (const file of staleFiles) file.delete();

  const outputFile = new File(outputDirectory, fileName);
  await outputFile.write(base64, { encoding: 'base64' });
  return outputFile.uri;
}

export const fileExporter: FileExporter = {
  async capturePng(viewRef, fileName) {
    // Base64 avoids the temporary file, which on iOS is a bare path outside the cache. Without
    // useRenderInContext, iOS returns a blank picture for a large view and reports success.
    const base64 = await captureRef(viewRef, {
      format: 'png',
      result: 'base64',
      useRenderInContext: true,
    });
    return writeOutputFile(fileName, base64);
  },

  async printPdf(html, pageSize, fileName) {
    // Android's web view scales text by the system font size unless textZoom is given.
    // In Expo Go the printed file lies outside the directories that the app may move it from.
    const { base64 } = await printToFileAsync({ html, ...pageSize, textZoom: 100, base64: true });
    if (!base64) throw new Error('printToFileAsync returned no base64');
    return writeOutputFile(fileName, base64);
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
