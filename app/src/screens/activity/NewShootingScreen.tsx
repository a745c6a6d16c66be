import { activityInput } from '@golf/core/schemas/activity';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { VISIBILITY_HINTS } from '@/components/Activity/describe';
import DateField from '@/components/common/DateField';
import Field from '@/components/common/Field';
import FormLayout from '@/components/common/FormLayout';
import TextField from '@/components/common/TextField';
import VisibilitySelector from '@/components/common/VisibilitySelector';
import { useForm } from '@/hooks/useForm';
import type { ScreenProps } from '@/navigation/types';
import { saveActivity } from '@/services/api/activities';
import { useMe } from '@/stores/session';
import { shared } from '@/styles/shared';
import { spacing } from '@/theme';
import { today } from '@/utils/dates';
import { newId } from '@/utils/newId';

/** Anything but digits is left for the schema to refuse, as "1.000" could be one or a thousand. */
const count = (text: string): number | undefined => (/^\d+$/.test(text.trim()) ? Number(text) : undefined);

/** Now for today, and noon for another day. Null where the date was cleared. */
const instantOn = (day: string): string | null => (day === today() ? new Date() : new Date(`${day}T12:00:00`)).toJSON();

export default function NewShootingScreen({ navigation }: ScreenProps<'NewShooting'>): ReactElement {
  const { defaultVisibility } = useMe();
  const form = useForm({
    schema: activityInput,
    initial: () => ({
      id: newId(),
      startedAt: today(),
      shots: '',
      hits: '',
      discipline: '',
      visibility: defaultVisibility,
    }),
    toInput: (typed) => {
      const at = instantOn(typed.startedAt);
      const counts = { shots: count(typed.shots), hits: count(typed.hits) };
      return {
        ...typed,
        ...counts,
        type: 'shooting',
        startedAt: at,
        endedAt: at,
        discipline: typed.discipline.trim() || null,
      };
    },
    onSubmit: (input) => {
      saveActivity(input);
      navigation.popTo('Activities');
    },
  });

  return (
    <FormLayout title="Sport shooting" form={form} submitLabel="Save">
      <View style={styles.pair}>
        <TextField label="Rounds fired" inputMode="numeric" style={shared.grow} {...form.text('shots')} />
        <TextField label="Hits" inputMode="numeric" style={shared.grow} {...form.text('hits')} />
      </View>
      <TextField label="Discipline" hint="Such as skeet, trap or 10 m air rifle" {...form.text('discipline')} />
      <DateField
        label="Date"
        max={today()}
        value={form.values.startedAt}
        error={form.errors.startedAt && 'Choose a date'}
        onChange={(startedAt) => form.set({ startedAt })}
      />
      <Field label="Who can see it">
        <VisibilitySelector
          value={form.values.visibility}
          onChange={(visibility) => form.set({ visibility })}
          hints={VISIBILITY_HINTS}
        />
      </Field>
    </FormLayout>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: spacing.md } });
