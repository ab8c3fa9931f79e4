import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { FILE_TYPES, type FileFormat } from '@/lib/export/fileTypes';
import { PAGE_MARGIN_POINTS } from '@/lib/export/pageStyles';

import { createExportFile } from './cachedFiles';
import type { SharingService } from './types';

/** A4, in points. Only iOS reads `margins`; Android reads the page's `@page` rule. */
const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  margins: { top: PAGE_MARGIN_POINTS, right: PAGE_MARGIN_POINTS, bottom: PAGE_MARGIN_POINTS, left: PAGE_MARGIN_POINTS },
};

function shareFile(file: File, format: FileFormat): Promise<void> {
  const { mimeType, uti } = FILE_TYPES[format];
  return shareAsync(file.uri, { mimeType, UTI: uti });
}

export const sharingService: SharingService = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...PAGE_OPTIONS });
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      const isCancellation = error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
      if (!isCancellation) throw error;
    }
  },
  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...PAGE_OPTIONS });
    const file = createExportFile(fileName);
    await new File(uri).move(file);
    await shareFile(file, 'pdf');
  },
  async shareSpreadsheet(fileName, bytes, format) {
    const file = createExportFile(fileName);
    file.write(bytes);
    await shareFile(file, format);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
