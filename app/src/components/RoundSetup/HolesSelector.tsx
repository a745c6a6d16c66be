import { holeNumbers } from '@golf/core/scoring/holes';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ChoiceChip from '@/components/common/ChoiceChip';
import DateField from '@/components/common/DateField';
import Field from '@/components/common/Field';
import Notice from '@/components/common/Notice';
import SegmentedHeader from '@/components/common/SegmentedHeader';
import Sheet from '@/components/common/Sheet';
import { useCramped } from '@/hooks/useCramped';
import type { RoundForm } from '@/hooks/useRoundForm';
import { shared } from '@/styles/shared';
import { HOLE_CHOICES } from '@/utils/tripPlan';

interface HolesSelectorProps {
  form: RoundForm;
}

/** Which holes are played, on what day, and from which hole. */
export default function HolesSelector({ form }: HolesSelectorProps): ReactElement {
  const { values, errors, arrangement } = form;
  const [choosingStart, setChoosingStart] = useState(false);
  const [firstHoles] = useState(values.holes);
  const cramped = useCramped();
  const lengthChanged = (firstHoles === 'all') !== (values.holes === 'all');
  return (
    <>
      {form.course?.holes !== 9 && (
        <SegmentedHeader
          choiceLabel="Holes"
          segments={HOLE_CHOICES}
          value={values.holes}
          onChange={(holes) => form.set({ holes, startHole: holes === 'back' ? 10 : 1 })}
        />
      )}
      {lengthChanged && values.players.some(({ courseHandicap }) => courseHandicap !== null) && (
        <Notice tone="warning">A typed course handicap is used as it is. Check that it suits these holes.</Notice>
      )}
      <View style={cramped ? shared.stack : [shared.row, styles.fields]}>
        <DateField
          label="Date"
          value={values.date}
          error={errors.date}
          onChange={(date) => form.set({ date })}
          style={!cramped && shared.grow}
        />
        <Field label="Start on" error={errors.startHole}>
          <View style={styles.start}>
            <ChoiceChip
              icon="flag-outline"
              label={`Hole ${values.startHole}`}
              accessibilityLabel={`Start on hole ${values.startHole}`}
              disabled={!arrangement}
              onPress={() => setChoosingStart(true)}
            />
          </View>
        </Field>
      </View>
      {arrangement && (
        <Sheet visible={choosingStart} title="Starting hole" onDismiss={() => setChoosingStart(false)}>
          <View role="radiogroup" aria-label="Starting hole" style={shared.wrap}>
            {holeNumbers(arrangement).map((startHole) => (
              <ChoiceChip
                key={startHole}
                label={String(startHole)}
                accessibilityLabel={`Hole ${startHole}`}
                exclusive
                style={styles.hole}
                chosen={startHole === values.startHole}
                onPress={() => {
                  form.set({ startHole });
                  setChoosingStart(false);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Five to a row, which a 320 px phone holds with every key the same size.
  hole: { width: '17.5%', paddingHorizontal: 0 },
  fields: { alignItems: 'flex-start' },
  start: { minHeight: 48, flexDirection: 'row' },
});
