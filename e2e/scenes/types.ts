import type { Device } from '../support/Device';

/** Drives the app through related states, and calls `inspectScene` in each. */
export type SceneSequence = (device: Device, inspectScene: (sceneName: string) => Promise<void>) => Promise<void>;
