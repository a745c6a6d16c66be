import { formatHandicap } from '@golf/core/handicap/handicapText';
import { memberChange, type Trip, type TripMember } from '@golf/core/schemas/trip';
import { formatSigned } from '@golf/core/scoring/format';
import { MAX_ADJUSTMENT } from '@golf/core/trips/limits';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import Field from '@/components/common/Field';
import FormDialog from '@/components/common/FormDialog';
import IconAction from '@/components/common/IconAction';
import ListRow from '@/components/common/ListRow';
import TextField from '@/components/common/TextField';
import { useForm } from '@/hooks/useForm';
import { changeMember, changeTrip, removeMember, undoClaim } from '@/services/api/tripChanges';
import { shared } from '@/styles/shared';
import IndexField, { typedIndex } from './IndexField';

interface MemberDialogProps {
  trip: Trip;
  member: TripMember;
  onDismiss: () => void;
}

/** All that the organiser can change about one player. */
export default function MemberDialog({ trip, member, onDismiss }: MemberDialogProps): ReactElement {
  const { id, name, userId, status } = member;
  const [asking, setAsking] = useState<'remove' | 'handOver' | 'giveBack' | null>(null);
  const form = useForm({
    schema: memberChange,
    initial: {
      guestName: name,
      handicapIndex: member.handicapIndex === null ? '' : formatHandicap(member.handicapIndex),
      adjustment: member.adjustment,
      adjustmentReason: member.adjustmentReason,
    },
    toInput: ({ guestName, handicapIndex, adjustment, adjustmentReason }) => ({
      guestName: userId ? undefined : guestName,
      handicapIndex: typedIndex(handicapIndex),
      adjustment,
      adjustmentReason: adjustment === 0 ? '' : adjustmentReason,
    }),
    onSubmit: (change) => changeMember(trip.id, id, change).then(onDismiss),
  });
  const { adjustment } = form.values;
  const invited = status === 'invited';
  const removal = invited ? 'Withdraw the invitation' : 'Remove from the trip';

  const step = (icon: string, label: string, by: number): ReactElement => (
    <IconAction
      icon={icon}
      label={label}
      disabled={Math.abs(adjustment + by) > MAX_ADJUSTMENT}
      onPress={() => form.set({ adjustment: adjustment + by })}
    />
  );

  return (
    <FormDialog title={name} form={form} submitLabel="Save" onDismiss={onDismiss}>
      {!userId && <TextField label="Name" autoCapitalize="words" {...form.text('guestName')} />}
      <IndexField
        label="Trip index"
        hint="It applies to the rounds that have not started."
        {...form.text('handicapIndex')}
      />
      {!invited && (
        <Field label="Stroke adjustment" hint="Added to the trip total, for all to see. Cards stay as they are.">
          <View style={shared.row}>
            {step('minus', 'Take a stroke off', -1)}
            <Text role="status" variant="titleLarge" style={[shared.bold, shared.figures]}>
              {formatSigned(adjustment)}
            </Text>
            {step('plus', 'Add a stroke', 1)}
          </View>
        </Field>
      )}
      {!invited && (
        <TextField
          label="Reason for the adjustment"
          placeholder="Such as: late on the tee"
          {...form.text('adjustmentReason')}
        />
      )}
      {id !== trip.myMemberId && (
        <View>
          {userId && !invited && (
            <ListRow icon="account-star-outline" title="Make organiser" onPress={() => setAsking('handOver')} />
          )}
          {userId && member.guestName && (
            <ListRow
              icon="undo"
              title={`Give the place back to ${member.guestName}`}
              onPress={() => setAsking('giveBack')}
            />
          )}
          <ListRow icon="account-remove-outline" title={removal} danger onPress={() => setAsking('remove')} />
        </View>
      )}
      <ConfirmDialog
        visible={asking === 'giveBack'}
        title="Undo this claim?"
        message={`The guest ${member.guestName} gets the place and its scores back. ${name} stays on the trip.`}
        confirmLabel="Give back"
        onConfirm={() => undoClaim(trip.id, id).then(onDismiss)}
        onDismiss={() => setAsking(null)}
      />
      <ConfirmDialog
        visible={asking === 'handOver'}
        title={`Make ${name} the organiser?`}
        message="You stay on the trip as a player, and only they can hand it back."
        confirmLabel="Hand over"
        onConfirm={() => changeTrip(trip.id, { organiserId: userId ?? undefined }).then(onDismiss)}
        onDismiss={() => setAsking(null)}
      />
      <ConfirmDialog
        visible={asking === 'remove'}
        title={`Remove ${name}?`}
        message={
          invited
            ? undefined
            : 'They lose their tee times and their place on the trip. Rounds already played stay as they are.'
        }
        confirmLabel="Remove"
        danger
        onConfirm={() => removeMember(trip.id, id).then(onDismiss)}
        onDismiss={() => setAsking(null)}
      />
    </FormDialog>
  );
}
