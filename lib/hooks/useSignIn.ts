import { useState } from 'react';
import { z } from 'zod';

import { ApiError } from '@/lib/api/ApiError';
import { createApiClient } from '@/lib/api/client';
import { getLanguage, translateMessage } from '@/lib/i18n';
import { startSession, useSessionStore } from '@/store/useSessionStore';
import { showToast } from '@/store/useToastStore';

import { useAction } from './useAction';
import { useServices } from './useServices';

export const CODE_LENGTH = 6;

export type SignInFlow = {
  step: 'email' | 'code';
  email: string;
  code: string;
  errorMessage: string | null;
  isBusy: boolean;
  changeEmail: (email: string) => void;
  /** Submits the code as soon as it is complete. */
  changeCode: (text: string) => void;
  requestCode: () => Promise<void>;
  submitCode: () => Promise<void>;
  returnToEmail: () => void;
};

function describeFailure(error: unknown): string {
  if (!(error instanceof ApiError)) return translateMessage('common.actionFailed');
  switch (error.code) {
    case 'invalidRequest':
      return translateMessage('signIn.invalidEmail');
    case 'invalidCode':
      return translateMessage('signIn.wrongCode');
    case 'rateLimited':
      return translateMessage('signIn.rateLimited', { count: Math.ceil((error.retryAfterSeconds ?? 60) / 60) });
    case 'timeout':
      return translateMessage('signIn.timeout');
    case 'network':
      return translateMessage('signIn.offline');
    default:
      return translateMessage('signIn.failed');
  }
}

/** Finds the code in typed or pasted text, such as "123 456" or a whole sentence from the e-mail. */
function extractCode(text: string): string {
  return text.match(/\d{6}/)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function useSignIn(): SignInFlow {
  const { apiUrl, secureStorage } = useServices();
  const expiredEmail = useSessionStore((state) => state.expiredEmail);
  const [step, setStep] = useState<SignInFlow['step']>('email');
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const api = createApiClient({ baseUrl: apiUrl });

  const request = useAction((sendRequest: () => Promise<void>) => {
    setErrorMessage(null);
    return sendRequest().catch((error: unknown) => setErrorMessage(describeFailure(error)));
  });

  async function requestCode(): Promise<void> {
    if (!z.regexes.unicodeEmail.test(email.trim())) return setErrorMessage(translateMessage('signIn.invalidEmail'));
    await request.run(async () => {
      await api.requestCode(email.trim(), getLanguage());
      if (step === 'code') showToast({ message: translateMessage('signIn.resent') });
      setCode('');
      setStep('code');
    });
  }

  async function verifyCode(digits: string): Promise<void> {
    if (digits.length < CODE_LENGTH) return setErrorMessage(translateMessage('signIn.incompleteCode'));
    await request.run(async () => startSession(secureStorage, await api.verifyCode(email.trim(), digits)));
  }

  return {
    step,
    email,
    code,
    errorMessage,
    isBusy: request.isRunning,
    requestCode,
    submitCode: () => verifyCode(code),
    changeEmail: (text) => {
      setEmail(text);
      setErrorMessage(null);
    },
    changeCode: (text) => {
      // Typing or pasting after a complete code starts a new one.
      const isReplacement = code.length === CODE_LENGTH && text.startsWith(code);
      const digits = extractCode(isReplacement ? text.slice(CODE_LENGTH) : text);
      setCode(digits);
      setErrorMessage(null);
      if (digits.length === CODE_LENGTH) void verifyCode(digits);
    },
    returnToEmail: () => {
      setStep('email');
      setErrorMessage(null);
    },
  };
}
