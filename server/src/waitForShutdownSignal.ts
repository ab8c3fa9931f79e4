/** The listeners stay registered, so that a signal repeated by npm or a terminal cannot interrupt the shutdown. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}
