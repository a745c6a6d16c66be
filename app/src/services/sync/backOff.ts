const FIRST_DELAY_MS = 250;
/** Low, because signal comes back unannounced and the others are waiting for the score. */
export const LONGEST_DELAY_MS = 4000;

export interface BackOff {
  /** Runs `attempt` after a wait that doubles each time, and is jittered so that phones do not return together. */
  later: (attempt: () => void) => void;
  /** Cancels the wait and starts again from the shortest. */
  reset: () => void;
  isWaiting: () => boolean;
}

export function createBackOff(): BackOff {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    later(attempt) {
      clearTimeout(timer);
      const longest = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures++);
      timer = setTimeout(
        () => {
          timer = undefined;
          attempt();
        },
        longest * (0.5 + Math.random() / 2),
      );
    },
    reset() {
      clearTimeout(timer);
      timer = undefined;
      failures = 0;
    },
    isWaiting: () => timer !== undefined,
  };
}
