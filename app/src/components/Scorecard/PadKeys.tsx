import { counted } from '@golf/core/scoring/format';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pad, PadState } from '@/stores/pad';
import PadKey from './PadKey';

interface PadKeysProps {
  pad: Pad;
  keys: PadState['keys'];
  par: number;
  /** Keeps the keys to their least height. */
  compact: boolean;
  disabled: boolean;
}

interface Key {
  label: string;
  name?: string;
  count?: number;
  onPress: () => void;
}

const KEYS_IN_A_ROW = 6;

function keysFor(pad: Pad, keys: PadState['keys']): Key[] {
  const numbers = (from: number, to: number): Key[] =>
    Array.from({ length: to - from + 1 }, (_, at) => from + at).map((count) => ({
      count,
      label: String(count),
      name: keys === 'putts' ? counted(count, 'putt') : undefined,
      onPress: () => pad.enter(count),
    }));
  const back = { label: 'Back', name: 'Back to strokes', onPress: () => pad.showKeys('strokes') };
  const pickUp = { label: 'X', name: 'Picked up', onPress: pad.pickUp };
  const clear = { label: 'Clear', name: keys === 'putts' ? 'Clear putts' : 'Clear', onPress: pad.clear };
  if (keys === 'putts') return [...numbers(0, 9), back, clear];
  if (keys === 'tenPlus') return [...numbers(10, 15), back, pickUp, clear];
  return [...numbers(1, 9), { label: '10+', onPress: () => pad.showKeys('tenPlus') }, pickUp, clear];
}

function PadKeys({ pad, keys, par, compact, disabled }: PadKeysProps): ReactElement {
  const all = useMemo(() => keysFor(pad, keys), [pad, keys]);
  const toneOf = ({ count }: Key): 'main' | 'number' | 'quiet' => {
    if (count === undefined) return 'quiet';
    return keys === 'strokes' && count === par ? 'main' : 'number';
  };
  return (
    <>
      {[all.slice(0, KEYS_IN_A_ROW), all.slice(KEYS_IN_A_ROW)].map((row, at) => (
        <View key={at} style={[styles.row, !compact && styles.tall]}>
          {row.map((key) => (
            <PadKey
              key={key.label}
              label={key.label}
              name={key.name}
              tone={toneOf(key)}
              disabled={disabled}
              onPress={key.onPress}
            />
          ))}
        </View>
      ))}
    </>
  );
}

export default memo(PadKeys);

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 5 }, tall: { height: 52 } });
