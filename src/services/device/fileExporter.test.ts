import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import range from 'lodash/range';
import { captureRef } from 'react-native-view-shot';

import { fileExporter } from './fileExporter';

// The Expo preset gives expo-file-system an in-memory file system.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW_REF = { current: { nodeType: 1 } };
const PAGE_SIZE = { width: 595, height: 842 };

const outputDirectory = new Directory(Paths.cache, 'exports');

beforeEach(() => {
  if (outputDirectory.exists) outputDirectory.delete();
  captureRef.mockResolvedValue(btoa('pixels'));
  printToFileAsync.mockImplementation(async ({ html }) => {
    return { uri: 'file:///print/printed.pdf', base64: btoa(html) };
  });
});

describe('capturePng', () => {
  it('returns a file URL with the given name', async () => {
    const uri = await fileExporter.capturePng(VIEW_REF, 'plot.png');

    expect(uri).toMatch(/^file:\/\/.*\/exports\/plot\.png$/);
  });

  it('writes the decoded picture', async () => {
    const uri = await fileExporter.capturePng(VIEW_REF, 'plot.png');

    expect(await new File(uri).text()).toBe('pixels');
  });

  it('rejects when the capture fails', async () => {
    captureRef.mockRejectedValue(new Error('no view'));

    await expect(fileExporter.capturePng(VIEW_REF, 'plot.png')).rejects.toThrow('no view');
  });
});

describe('printPdf', () => {
  it('prints at the given page size, whatever the system font size', async () => {
    await fileExporter.printPdf('<p>', PAGE_SIZE, 'plot.pdf');

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>',
      ...PAGE_SIZE,
      textZoom: 100,
      base64: true,
    });
  });

  it('saves the printed file under the given name', async () => {
    const uri = await fileExporter.printPdf('<p>', PAGE_SIZE, 'plot.pdf');

    expect(uri).toMatch(/^file:\/\/.*\/exports\/plot\.pdf$/);
  });

  it('replaces a file of the same name', async () => {
    await fileExporter.printPdf('first', PAGE_SIZE, 'plot.pdf');

    const uri = await fileExporter.printPdf('second', PAGE_SIZE, 'plot.pdf');

    expect(await new File(uri).text()).toBe('second');
  });
});

it('keeps only the five latest exports', async () => {
  for (const index of range(8, 0)) await fileExporter.capturePng(VIEW_REF, `${index}.png`);

  const fileNames = outputDirectory.list().map(({ name }) => name);
  expect(fileNames.sort()).toEqual(['1.png', '2.png', '3.png', '4.png', '5.png']);
});

it('hands the file and its type to the share sheet', async () => {
  await fileExporter.shareFile('file:///plot.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///plot.pdf', { mimeType: 'application/pdf' });
});
