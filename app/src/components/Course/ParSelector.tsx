import { sum } from '@golf/core/scoring/arithmetic';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import Field from '@/components/common/Field';
import Muted from '@/components/common/Muted';
import PillButton from '@/components/common/PillButton';
import { pressOnSpace } from '@/components/common/pressOnSpace';
import { shared } from '@/styles/shared';
import { radius, spacing, TAP_TARGET, useAppTheme } from '@/theme';

interface ParSelectorProps {
  holes: 9 | 18;
  pars: (number | null)[];
  onChange: (pars: (number | null)[]) => void;
  error?: string;
}

const NINE = [0, 1, 2, 3, 4, 5, 6, 7, 8];

/** One tap a hole, with the two nines side by side where they fit. */
export default function ParSelector({ holes, pars, onChange, error }: ParSelectorProps): ReactElement {
  const { colors } = useAppTheme();
  const [offersSix, setOffersSix] = useState(pars.includes(6));
  const choices = offersSix ? [3, 4, 5, 6] : [3, 4, 5];
  const total = (from: number, count: number): number => sum(pars.slice(from, from + count).map((par) => par ?? 0));

  const hole = (at: number): ReactElement => (
    <View key={at} role="radiogroup" aria-label={`Hole ${at + 1}`} style={styles.hole}>
      <Text
        maxFontSizeMultiplier={1.2}
        style={[styles.number, { color: error && pars[at] === null ? colors.error : colors.onSurfaceVariant }]}
      >
        {at + 1}
      </Text>
      {choices.map((par) => {
        const chosen = pars[at] === par;
        const choose = (): void => onChange(pars.map((other, place) => (place === at ? par : other)));
        return (
          <Pressable
            key={par}
            role="radio"
            aria-checked={chosen}
            aria-label={`Hole ${at + 1} par ${par}`}
            onPress={choose}
            {...pressOnSpace(choose)}
            style={({ pressed }) => [
              styles.key,
              { backgroundColor: chosen ? colors.chip : colors.surfaceVariant },
              pressed && shared.pressed,
            ]}
          >
            <Text
              maxFontSizeMultiplier={1.6}
              style={[styles.par, { color: chosen ? colors.onChip : colors.onSurface }]}
            >
              {par}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );

  return (
    <Field label="Pars" error={error}>
      <View style={styles.nines}>
        {(holes === 18 ? [0, 9] : [0]).map((first) => (
          <View key={first} style={[styles.nine, { flexBasis: 22 + choices.length * (TAP_TARGET + 2) }]}>
            {NINE.map((offset) => hole(first + offset))}
          </View>
        ))}
      </View>
      <View style={shared.wrap}>
        <Muted style={[shared.beside, shared.figures]}>
          {holes === 18 && `Out ${total(0, 9)} · In ${total(9, 9)} · `}Par {total(0, holes)}
        </Muted>
        {!offersSix && <PillButton tone="plain" label="Has a par 6" onPress={() => setOffersSix(true)} />}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  nines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  nine: { flexGrow: 1, gap: 2 },
  hole: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  number: { width: 22, fontSize: 13, fontWeight: '700', textAlign: 'center' },
  key: { flex: 1, minHeight: TAP_TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: radius.chip },
  par: { fontSize: 17, fontWeight: '600' },
});
