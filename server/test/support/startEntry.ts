import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';

/** Runs an entry point in its own process, until the calling test ends. */
export function startEntry(path: string, env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', path], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, ...env },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);

  function stopProcess() {
    child.kill('SIGTERM');
    return exitCode;
  }
  onTestFinished(stopProcess);

  /** Returns the first capture group of `pattern`. */
  async function waitForOutput(pattern: RegExp) {
    await vi.waitFor(() => expect(output).toMatch(pattern), { timeout: 45_000 });
    return output.match(pattern)![1]!;
  }

  return { exitCode, stopProcess, waitForOutput, getOutput: () => output };
}
