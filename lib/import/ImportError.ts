type ImportErrorCode = 'unreadable' | 'unknownEncoding' | 'fileTooLarge' | 'tooManyRows' | 'noPlayers';

/** A refused import. Screens choose their text by `code`; `message` is for developers. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ImportError';
    this.code = code;
  }
}
