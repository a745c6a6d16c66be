import { cupInput, type Trip } from '@golf/core/schemas/trip';
import { balanceTeams } from '@golf/core/trips/cup';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import FormLayout from '@/components/common/FormLayout';
import Muted from '@/components/common/Muted';
import Notice from '@/components/common/Notice';
import PillButton from '@/components/common/PillButton';
import TextField from '@/components/common/TextField';
import { useCramped } from '@/hooks/useCramped';
import { useForm } from '@/hooks/useForm';
import { goBack } from '@/navigation/navigationRef';
import { deleteCup, saveCup } from '@/services/api/tripChanges';
import { shared } from '@/styles/shared';
import { spacing } from '@/theme';
import { playersOf } from '@/utils/tripPlan';
import { describeField } from '@/utils/tripText';
import PlayerTile from '../TeeSheet/PlayerTile';

interface CupFormProps {
  trip: Trip;
}

const TEAMS = [0, 1] as const;

export default function CupForm({ trip }: CupFormProps): ReactElement {
  const players = playersOf(trip);
  const cramped = useCramped();
  const [ending, setEnding] = useState(false);
  const form = useForm({
    schema: cupInput,
    initial: () => {
      const saved = TEAMS.map((side) => players.filter(({ team }) => team === side).map(({ id }) => id));
      const sides = trip.cupTeamNames ? saved : balanceTeams(players);
      const names = trip.cupTeamNames ?? ['Blues', 'Reds'];
      return { teams: TEAMS.map((side) => ({ name: names[side] ?? '', memberIds: sides[side] ?? [] })) };
    },
    onSubmit: (cup) => saveCup(trip.id, cup).then(goBack),
  });
  const { teams } = form.values;
  const unpicked = players.filter(({ id }) => !teams.some(({ memberIds }) => memberIds.includes(id)));
  const smaller = Number((teams[1]?.memberIds.length ?? 0) < (teams[0]?.memberIds.length ?? 0));

  function pick(sides: string[][]): void {
    form.set({ teams: teams.map((team, side) => ({ ...team, memberIds: sides[side] ?? [] })) });
  }

  function move(memberId: string, to: number): void {
    const others = teams.map(({ memberIds }) => memberIds.filter((id) => id !== memberId));
    pick(others.map((memberIds, side) => (side === to ? [...memberIds, memberId] : memberIds)));
  }

  return (
    <FormLayout
      title="Cup teams"
      subtitle={trip.name}
      form={form}
      submitLabel={trip.cupTeamNames ? 'Save teams' : 'Start the cup'}
      actions={[trip.cupTeamNames && { icon: 'delete-outline', label: 'End the cup', onPress: () => setEnding(true) }]}
    >
      <Notice icon="trophy-outline">
        Each match play game between the teams is worth 1 point, or ½ each if tied. Tap a player to change their team.
      </Notice>
      <PillButton
        label="Balance by handicap"
        icon="scale-balance"
        tone="tonal"
        onPress={() => pick(balanceTeams(players))}
      />
      <View style={cramped ? shared.stack : styles.teams}>
        {TEAMS.map((side) => {
          const { name = '', memberIds = [] } = teams[side] ?? {};
          const members = players.filter(({ id }) => memberIds.includes(id));
          const rename = (text: string): void =>
            form.set({ teams: teams.map((team, at) => (at === side ? { ...team, name: text } : team)) });
          return (
            <View key={side} role="group" aria-label={name} style={[!cramped && shared.grow, styles.team]}>
              <TextField
                label={side === 0 ? 'First team' : 'Second team'}
                value={name}
                error={form.errors[`teams.${side}.name`]}
                hint={describeField(members)}
                onChangeText={rename}
              />
              {members.map((member) => (
                <PlayerTile
                  key={member.id}
                  member={{ ...member, team: side }}
                  onPress={() => move(member.id, 1 - side)}
                />
              ))}
            </View>
          );
        })}
      </View>
      {unpicked.length > 0 && <Muted>Not on a team yet. Tap to add to the smaller one.</Muted>}
      {unpicked.map((member) => (
        <PlayerTile key={member.id} member={member} onPress={() => move(member.id, smaller)} />
      ))}
      <ConfirmDialog
        visible={ending}
        title="End the cup?"
        message="The teams and their points go. The matches themselves stay on their cards."
        confirmLabel="End cup"
        danger
        onConfirm={() => deleteCup(trip.id).then(goBack)}
        onDismiss={() => setEnding(false)}
      />
    </FormLayout>
  );
}

const styles = StyleSheet.create({ teams: { flexDirection: 'row', gap: spacing.md }, team: { gap: spacing.sm } });
