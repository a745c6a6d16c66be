const FIRST_DELAY_MS = 250;
/** Low, because signal comes back unannounced and the others are waiting for the score. */
export const LONGEST_DELAY_MS = 4000;

/** Runs something after a delay, unless the result is called first. */
export type Schedule = (work: () => void, delayMs: number) => () => void;

export const afterDelay: Schedule = (work, delayMs) => {
  const timer = setTimeout(work, delayMs);
  return () => clearTimeout(timer);
};

export interface BackOff {
  /** Runs `attempt` after a wait that doubles each time, and is jittered so that phones do not return together. */
  later: (attempt: () => void) => void;
  /** Cancels the wait and starts again from the shortest. */
  reset: () => void;
  isWaiting: () => boolean;
}

export function createBackOff(schedule: Schedule): BackOff {
  let failures = 0;
  let cancel: (() => void) | null = null;
  return {
    later(attempt) {
      cancel?.();
      const longest = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures++);
      cancel = schedule(
        () => {
          cancel = null;
          attempt();
        },
        longest * (0.5 + Math.random() / 2),
      );
    },
    reset() {
      cancel?.();
      cancel = null;
      failures = 0;
    },
    isWaiting: () => cancel !== null,
  };
}
