import { rosterInput, type Trip } from '@golf/core/schemas/trip';
import { counted } from '@golf/core/scoring/format';
import { MAX_MEMBERS } from '@golf/core/trips/limits';
import { parseRoster, type RosterRow } from '@golf/core/trips/roster';
import { useMemo, useRef, type ReactElement } from 'react';
import FormLayout from '@/components/common/FormLayout';
import Notice from '@/components/common/Notice';
import TextField from '@/components/common/TextField';
import { useForm } from '@/hooks/useForm';
import { addRoster } from '@/services/api/tripChanges';
import { showToast } from '@/services/toast';
import { newId } from '@/utils/newId';
import RosterPreview from './RosterPreview';

interface RosterFormProps {
  trip: Trip;
  onDone: () => void;
}

/** A row keeps its tick while other lines are edited. */
const keyOf = ({ name, duplicate }: RosterRow): string => `${duplicate} ${name}`;

export default function RosterForm({ trip, onDone }: RosterFormProps): ReactElement {
  // Sending again after a lost reply must not add anyone twice.
  const ids = useRef<Record<string, string>>({});
  const form = useForm({
    schema: rosterInput,
    initial: { text: '', ticks: {} as Record<string, boolean> },
    toInput: () => ({
      members: chosen.map(({ line, name, handicapIndex }) => ({
        id: (ids.current[`${line} ${name}`] ??= newId()),
        guestName: name,
        handicapIndex,
      })),
    }),
    async onSubmit({ members }) {
      await addRoster(trip.id, members);
      ids.current = {};
      showToast(`${counted(members.length, 'player')} added`);
      // Lines that could not be read stay behind to be put right.
      const faulty = roster.rows.filter(({ problem }) => problem);
      if (faulty.length === 0) onDone();
      else form.set({ text: faulty.map((row) => row.text).join('\n'), ticks: {} });
    },
  });

  const { text, ticks } = form.values;
  const roster = useMemo(
    () =>
      parseRoster(
        text,
        trip.members.map(({ name }) => name),
      ),
    [text, trip.members],
  );
  const chosen: RosterRow[] = roster.rows.filter((row) => !row.problem && (ticks[keyOf(row)] ?? !row.duplicate));
  const room = MAX_MEMBERS - trip.members.length;
  const tooMany = chosen.length > room;

  return (
    <FormLayout
      title="Paste a roster"
      form={form}
      submitLabel={chosen.length > 0 ? `Add ${counted(chosen.length, 'player')}` : 'Add players'}
      submitDisabled={chosen.length === 0 || tooMany}
      footer={
        tooMany && (
          <Notice tone="warning">
            The trip has room for {room} more. Untick {chosen.length - room}.
          </Notice>
        )
      }
    >
      <TextField
        {...form.text('text')}
        label="Roster"
        hint="A name and an optional index on each line. They join as guests, and can claim their place by the join link."
        error={roster.problem ?? undefined}
        placeholder={'Ana Díaz 12.4\nBen Cole +1.2\nCara Lee'}
        multiline
        numberOfLines={6}
        autoCorrect={false}
        autoCapitalize="words"
      />
      <RosterPreview
        roster={roster}
        chosen={chosen}
        onChoose={(row, ticked) => form.set({ ticks: { ...ticks, [keyOf(row)]: ticked } })}
      />
    </FormLayout>
  );
}
