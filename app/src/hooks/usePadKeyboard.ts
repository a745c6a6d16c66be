import type { Pad } from '@/stores/pad';

/** A phone scores on the pad alone. The web twin also takes a keyboard. */
export function usePadKeyboard(_pad: Pad): void {}
