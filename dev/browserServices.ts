import type { KeyValueStorage, PickedFile, Services, SharingService } from '@/lib/services/types';
import { getDocumentAsync } from 'expo-document-picker';

import { browserContacts } from './browserContacts';
import { createFakeGoogleAuthorization } from './fakeGoogleAuthorization';

const secureStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

async function pickFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
  if (!file) return null;
  return { name: file.name, size: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

async function downloadFile(fileName: string, content: BlobPart): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  document.body.append(link);
  link.click();
  setTimeout(() => link.remove());
}

/** A download stands in for the share sheet. A page cannot render a PDF, so it downloads the PDF's HTML source. */
const sharing: SharingService = {
  async printHtml(html) {
    const printWindow = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    printWindow?.addEventListener('load', () => printWindow.print());
  },
  sharePdf: (fileName, html) => downloadFile(`${fileName}.html`, html),
  shareSpreadsheet: (fileName, bytes) => downloadFile(fileName, bytes.slice()),
  shareText: (text) => downloadFile('message.txt', text),
};

/** Stand-ins for the native modules that have no web implementation. */
export const browserServices: Partial<Services> = {
  secureStorage,
  pickFile,
  deleteCachedFiles: () => undefined,
  sharing,
  contacts: browserContacts,
  googleAuthorization: createFakeGoogleAuthorization(() => localStorage.getItem('dev.googleAccount')),
};
