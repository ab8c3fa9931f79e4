const CODE_LIFETIME_MS = 10 * 60_000;

export function createFakeMailer() {
  const mailer = {
    lastCode: '',
    recipients: [] as string[],
    sendCode(email: string, code: string) {
      mailer.lastCode = code;
      mailer.recipients.push(email);
    },
  };
  return mailer;
}

/** An in-memory table with one single-use code for each address. Codes are sequential, so no two are equal. */
export function createCodeTable() {
  const entriesByEmail = new Map<string, { code: string; expiresAt: number }>();
  let nextCode = 123_456;

  return {
    issueCode(email: string) {
      const code = String(nextCode++);
      entriesByEmail.set(email, { code, expiresAt: Date.now() + CODE_LIFETIME_MS });
      return code;
    },
    /** Returns whether `code` was valid. */
    consumeCode(email: string, code: string) {
      const entry = entriesByEmail.get(email);
      return entry?.code === code && Date.now() < entry.expiresAt && entriesByEmail.delete(email);
    },
  };
}
