import { services } from './app';

/** The app logs a warning for each failed action. */
export function silenceNextWarning() {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
}

/** Runs `replacement` instead of the next statement that writes to the open database. */
export async function interceptNextWrite(replacement: () => Promise<void>) {
  const connection = await services.openDatabase.mock.results[0].value;
  jest.spyOn(connection, 'runAsync').mockImplementationOnce(replacement);
}

export async function failNextWrite() {
  silenceNextWarning();
  await interceptNextWrite(() => Promise.reject(new Error('database or disk is full')));
}
