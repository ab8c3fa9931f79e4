/** Lets a spinner reach the screen before synchronous work blocks the JavaScript thread. */
export function waitForNextPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
