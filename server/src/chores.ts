import type { FastifyInstance } from 'fastify';

/**
 * Runs a chore now and then at intervals, one run at a time, and logs `failure` when it throws. It resolves after the
 * first run. The server waits for a run under way before it closes.
 */
export function keepDoing(
  app: FastifyInstance,
  everyMs: number,
  failure: string,
  chore: () => Promise<void>,
): Promise<void> {
  let running: Promise<void> | null = null;
  const run = (): Promise<void> =>
    (running ??= chore()
      .catch((err: unknown) => app.log.error({ err }, failure))
      .finally(() => (running = null)));
  const timer = setInterval(run, everyMs).unref();
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await running;
  });
  return run();
}
