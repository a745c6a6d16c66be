import { formatHandicap } from '@golf/core/handicap/handicapText';
import { text } from '@golf/core/schemas/common';
import type { TeeSet } from '@golf/core/schemas/course';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import CheckRow from '@/components/common/CheckRow';
import ChoiceChip from '@/components/common/ChoiceChip';
import Field from '@/components/common/Field';
import PillButton from '@/components/common/PillButton';
import Sheet from '@/components/common/Sheet';
import TextField from '@/components/common/TextField';
import { useForm } from '@/hooks/useForm';
import { shared } from '@/styles/shared';
import type { DraftPlayer } from '@/utils/roundDraft';
import { typedHandicap } from '@/utils/typedHandicap';
import HandicapField from './HandicapField';

interface PlayerDialogProps {
  player: DraftPlayer;
  tees: TeeSet[];
  roundTeeId: string | null;
  canWithdraw: boolean;
  onSave: (change: Partial<DraftPlayer>) => void;
  onDismiss: () => void;
}

const playerDetails = z.object({
  name: text(1, 40),
  teeSetId: z.string().nullable(),
  withdrawn: z.boolean(),
  courseHandicap: typedHandicap('course'),
});

/** What is rarely changed about one player: a guest's name, their own tee, a course handicap and a withdrawal. */
export default function PlayerDialog(props: PlayerDialogProps): ReactElement {
  const { player, tees, roundTeeId, canWithdraw, onSave, onDismiss } = props;
  const form = useForm({
    schema: playerDetails,
    initial: {
      ...player,
      courseHandicap: player.courseHandicap === null ? '' : formatHandicap(player.courseHandicap, 'course'),
    },
    onSubmit(change) {
      onSave(change);
      onDismiss();
    },
  });
  const done = (): void => void form.submit();

  // Closing keeps what was entered too, as the rest of the form does.
  return (
    <Sheet visible title={player.name} onDismiss={done} footer={<PillButton label="Done" onPress={done} />}>
      {!player.userId && <TextField label="Name" autoCapitalize="words" maxLength={40} {...form.text('name')} />}
      {tees.length > 0 && (
        <Field label="Tee" hint={tees.length === 1 ? 'Add another tee to the course to play from it.' : undefined}>
          <View role="radiogroup" aria-label="Tee" style={shared.wrap}>
            {tees.map(({ id, name }) => (
              <ChoiceChip
                key={id}
                label={name}
                exclusive
                chosen={id === (form.values.teeSetId ?? roundTeeId)}
                onPress={() => form.set({ teeSetId: id === roundTeeId ? null : id })}
              />
            ))}
          </View>
        </Field>
      )}
      <HandicapField
        label="Course handicap"
        hint="Their strokes for this round. Left blank, it comes from their index."
        onSubmitEditing={done}
        {...form.text('courseHandicap')}
      />
      {canWithdraw && (
        <CheckRow
          label="Withdrawn"
          detail="Out from their first blank hole. Their scores so far stay on the card."
          checked={form.values.withdrawn}
          onChange={(withdrawn) => form.set({ withdrawn })}
        />
      )}
    </Sheet>
  );
}
