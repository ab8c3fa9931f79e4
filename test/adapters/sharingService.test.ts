import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { PAGE_MARGIN_POINTS } from '@/lib/export/pageStyles';
import { sharingService } from '@/lib/services/sharingService';

// expo-file-system needs no mock here: jest-expo gives it an in-memory file system.
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const html = '<h1>Teams</h1>';
const bytes = Uint8Array.of(1, 2, 3);
const margins = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};
const a4PrintOptions = { html, width: 595, height: 842, margins };

beforeEach(() => jest.clearAllMocks());

function getFirstSharedFile() {
  return new File(jest.mocked(shareAsync).mock.calls[0][0]);
}

describe('printHtml', () => {
  it('prints on A4 with margins', async () => {
    await sharingService.printHtml(html);

    expect(printAsync).toHaveBeenCalledWith(a4PrintOptions);
  });

  it('resolves when the user closes the iOS print dialog', async () => {
    jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

    await expect(sharingService.printHtml(html)).resolves.toBeUndefined();
  });

  it('rejects on any other failure', async () => {
    jest.mocked(printAsync).mockRejectedValueOnce(new Error('Print job failed'));

    await expect(sharingService.printHtml(html)).rejects.toThrow('Print job failed');
  });
});

describe('sharePdf', () => {
  beforeEach(async () => {
    const renderedFile = new File(Paths.cache, 'random-id.pdf');
    renderedFile.write(bytes);
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: renderedFile.uri, numberOfPages: 1 });
    await sharingService.sharePdf('Year 7 PE.pdf', html);
  });

  it('renders A4 with margins', () => {
    expect(printToFileAsync).toHaveBeenCalledWith(a4PrintOptions);
  });

  it('shares the rendered file under fileName', async () => {
    expect(getFirstSharedFile().name).toBe('Year 7 PE.pdf');
    expect(await getFirstSharedFile().bytes()).toEqual(bytes);
  });

  it('passes a file URI, the MIME type and the UTI', () => {
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:/), {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });
});

describe('shareSpreadsheet', () => {
  it('shares the bytes under fileName', async () => {
    await sharingService.shareSpreadsheet('Año 7.csv', bytes, 'csv');

    expect(getFirstSharedFile().name).toBe('Año 7.csv');
    expect(await getFirstSharedFile().bytes()).toEqual(bytes);
  });

  it.each([
    ['csv', 'text/csv', 'public.comma-separated-values-text'],
    ['xls', 'application/vnd.ms-excel', 'com.microsoft.excel.xls'],
    [
      'xlsx',
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      'org.openxmlformats.spreadsheetml.sheet',
    ],
  ] as const)('passes the MIME type and the UTI of %s', async (format, mimeType, UTI) => {
    await sharingService.shareSpreadsheet(`teams.${format}`, bytes, format);

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:/), { mimeType, UTI });
  });

  it('deletes the previous export', async () => {
    await sharingService.shareSpreadsheet('first.csv', bytes, 'csv');
    await sharingService.shareSpreadsheet('second.csv', bytes, 'csv');

    expect(getFirstSharedFile().exists).toBe(false);
  });
});

it('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await sharingService.shareText('Red: Ada');

  expect(share).toHaveBeenCalledWith({ message: 'Red: Ada' });
});
