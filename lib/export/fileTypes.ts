export type SpreadsheetFormat = 'csv' | 'xlsx' | 'xls';
export type FileFormat = SpreadsheetFormat | 'pdf';

/** Keyed by file extension. Android's share sheet takes the MIME type, and iOS's the uniform type identifier. */
export const FILE_TYPES: Record<FileFormat, { mimeType: string; uti: string }> = {
  pdf: { mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
  xls: { mimeType: 'application/vnd.ms-excel', uti: 'com.microsoft.excel.xls' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    uti: 'org.openxmlformats.spreadsheetml.sheet',
  },
};
