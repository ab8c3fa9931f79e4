import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { ApiError } from '../http/errors.js';
import { CODE_LIFETIME_MINUTES } from './codes.js';
import type { Locale } from './schemas.js';

/** Below the app's 15 s timeout, so that the app receives the error. */
const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  sendCode(email: string, code: string, locale: Locale): Promise<void>;
}

const TEMPLATES: Record<Locale, (code: string) => { subject: string; text: string }> = {
  en: (code) => ({
    subject: `${code} is your Team Maker code`,
    text:
      `Your Team Maker sign-in code is ${code}.\n\n` +
      `It works once, within ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this e-mail.\n`,
  }),
  es: (code) => ({
    subject: `${code} es tu código de Team Maker`,
    text:
      `Tu código para iniciar sesión en Team Maker es ${code}.\n\n` +
      `Solo sirve una vez y caduca en ${CODE_LIFETIME_MINUTES} minutos. Si no lo has pedido, ignora este correo.\n`,
  }),
};

const smtpRefusalSchema = z.object({ code: z.string(), responseCode: z.number() });

/** A refusal's text can quote the recipient or the subject, which holds the sign-in code, so it must not be logged. */
function redactSmtpError(error: unknown): unknown {
  const { data: refusal } = smtpRefusalSchema.safeParse(error);
  return refusal ? new Error(`SMTP command failed with ${refusal.code}, status ${refusal.responseCode}`) : error;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendCode(email, code, locale) {
      try {
        await transport.sendMail({ from, to: email, ...TEMPLATES[locale](code) });
      } catch (error) {
        throw new ApiError('mailUnavailable', 'SMTP server did not accept the message', {
          cause: redactSmtpError(error),
        });
      }
    },
  };
}
