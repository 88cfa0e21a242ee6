import type { FileExporter, ViewRef } from '@/src/services/services';

export interface FakeFileExporter extends FileExporter {
  readonly capturedFiles: { uri: string; view: ViewRef['current'] }[];
  readonly printedFiles: { uri: string; html: string }[];
  readonly sharedFiles: { uri: string; mimeType: string }[];
}

const OUTPUT_DIRECTORY = 'file:///cache/exports';

/** Records each request and writes nothing. */
export function createFakeFileExporter(): FakeFileExporter {
  const fake: FakeFileExporter = {
    capturedFiles: [],
    printedFiles: [],
    sharedFiles: [],
    async capturePng(viewRef, fileName) {
      const uri = `${OUTPUT_DIRECTORY}/${fileName}`;
      fake.capturedFiles.push({ uri, view: viewRef.current });
      return uri;
    },
    async printPdf(html, _pageSize, fileName) {
      const uri = `${OUTPUT_DIRECTORY}/${fileName}`;
      fake.printedFiles.push({ uri, html });
      return uri;
    },
    async shareFile(uri, mimeType) {
      fake.sharedFiles.push({ uri, mimeType });
    },
  };
  return fake;
}
