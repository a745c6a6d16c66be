import { readFigures, readLengths } from '@golf/core/courses/cardFigures';
import type { TeeDraft } from '@golf/core/courses/teeDraft';
import { sum } from '@golf/core/scoring/arithmetic';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Muted from '@/components/common/Muted';
import SectionTitle from '@/components/common/SectionTitle';
import SegmentedHeader from '@/components/common/SegmentedHeader';
import TextField from '@/components/common/TextField';
import type { Form } from '@/hooks/useForm';
import { shared } from '@/styles/shared';
import { spacing } from '@/theme';
import ParSelector from './ParSelector';

const HOLES = [
  { value: 18, label: '18 holes' },
  { value: 9, label: '9 holes' },
] as const;
const UNITS = [
  { value: 'yd', label: 'Yards' },
  { value: 'm', label: 'Metres' },
] as const;

interface TeeFieldsProps {
  form: Pick<Form<TeeDraft>, 'values' | 'errors' | 'set' | 'text'>;
}

function progress(count: number, holes: number, done: string): string {
  if (count === 0) return 'In hole order, with a comma, point or space after each. You can paste the row.';
  return count === holes ? done : `${count} of ${holes} holes`;
}

/** A tee as the printed card gives it. Only the pars are needed. */
export default function TeeFields({ form }: TeeFieldsProps): ReactElement {
  const { holes, pars, units, strokeIndex, yardages } = form.values;
  const lengths = readLengths(yardages);
  const row = {
    inputMode: 'decimal',
    multiline: true,
    numberOfLines: 2,
    maxLength: 400,
    placeholder: 'Separate them with a point or a comma',
  } as const;
  return (
    <>
      <TextField label="Tee name" placeholder="White, Yellow, Red…" maxLength={40} {...form.text('name')} />
      <SegmentedHeader<9 | 18>
        choiceLabel="Holes"
        segments={HOLES}
        value={holes}
        onChange={(value) => form.set({ holes: value })}
      />
      <ParSelector holes={holes} pars={pars} onChange={(value) => form.set({ pars: value })} error={form.errors.pars} />

      <SectionTitle>Optional</SectionTitle>
      <Muted>A rating and slope let a round count towards your index. Net games need stroke indexes.</Muted>
      <View style={styles.pair}>
        <TextField
          style={shared.grow}
          label="Course rating"
          inputMode="decimal"
          maxLength={8}
          {...form.text('rating')}
        />
        <TextField style={shared.grow} label="Slope" inputMode="numeric" maxLength={8} {...form.text('slope')} />
      </View>
      <TextField
        label="Stroke indexes"
        hint={progress(readFigures(strokeIndex).length, holes, `All ${holes} holes`)}
        {...row}
        {...form.text('strokeIndex')}
      />
      <TextField
        label="Hole lengths"
        hint={progress(lengths.length, holes, `${sum(lengths).toLocaleString()} ${units} in all`)}
        {...row}
        {...form.text('yardages')}
      />
      <SegmentedHeader<TeeDraft['units']>
        choiceLabel="The lengths are in"
        segments={UNITS}
        value={units}
        onChange={(value) => form.set({ units: value })}
      />
    </>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: spacing.md } });
