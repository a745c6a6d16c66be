import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef } from 'react';

/** The value, with every part that equals last render's kept as it was, so that memoised children skip it. */
export function useStable<Value>(value: Value): Value {
  const last = useRef(value);
  last.current = replaceEqualDeep(last.current, value);
  return last.current;
}
