import { MAX_STROKES } from '@golf/core/limits';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Pad } from '@/stores/pad';

function enterDigit(pad: Pad, digit: number): void {
  const { keys } = pad.store.getState();
  if (keys === 'strokes' && digit === 0) pad.showKeys('tenPlus');
  else if (keys !== 'tenPlus') pad.enter(digit);
  else if (10 + digit <= MAX_STROKES) pad.enter(10 + digit);
}

const ACTIONS: Record<string, (pad: Pad) => void> = {
  x: (pad) => pad.pickUp(),
  p: (pad) => pad.togglePutts(),
  '+': (pad) => pad.stepUp(),
  '-': (pad) => pad.stepDown(),
  backspace: (pad) => pad.clear(),
  delete: (pad) => pad.clear(),
  escape: (pad) => pad.close(),
  arrowup: (pad) => pad.move(-1, 0),
  arrowdown: (pad) => pad.move(1, 0),
  arrowleft: (pad) => pad.move(0, -1),
  arrowright: (pad) => pad.move(0, 1),
};

/** Works the open pad from a keyboard. Ten to fifteen are 0 and then the last digit. */
export function usePadKeyboard(pad: Pad): void {
  useFocusEffect(
    useCallback(() => {
      function onKey(event: KeyboardEvent): void {
        const elsewhere = event.ctrlKey || event.metaKey || event.altKey || document.querySelector('[aria-modal]');
        if (elsewhere || !pad.store.getState().cursor) return;
        const isDigit = /^\d$/.test(event.key);
        const action = isDigit ? () => enterDigit(pad, Number(event.key)) : ACTIONS[event.key.toLowerCase()];
        if (!action) return;
        event.preventDefault();
        // A held digit would fill the card.
        if (!(isDigit && event.repeat)) action(pad);
      }
      addEventListener('keydown', onKey);
      return () => removeEventListener('keydown', onKey);
    }, [pad]),
  );
}
