import type { Trip } from '@golf/core/schemas/trip';
import { counted } from '@golf/core/scoring/format';
import { shortName } from '@golf/core/scoring/names';
import { repeatedPairs, sitOut, type Groups } from '@golf/core/trips/groups';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import DetailLayout from '@/components/common/DetailLayout';
import EmptyState from '@/components/common/EmptyState';
import FormLayout from '@/components/common/FormLayout';
import { useFoursomes } from '@/hooks/useFoursomes';
import { goBack } from '@/navigation/navigationRef';
import { messageOf } from '@/services/api/client';
import { showToast } from '@/services/toast';
import { isOrganiser, roundName, sittingOut, unstartedSheets } from '@/utils/tripPlan';
import ChipRow from '../ChipRow';
import Fact from '../Fact';
import GroupBoard from './GroupBoard';
import ProposalButtons from './ProposalButtons';
import SheetSummary from './SheetSummary';
import SwapPrompt from './SwapPrompt';

interface FoursomesEditorProps {
  trip: Trip;
  sheetId: string | undefined;
  onSheet: (sheetId: string) => void;
}

/** Every round's groups, which members read and the organiser redraws. */
export default function FoursomesEditor({ trip, sheetId, onSheet }: FoursomesEditorProps): ReactElement {
  const navigation = useNavigation();
  const { groupsIn, changedSheets, change, propose, save } = useFoursomes(trip);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const saving = useMutation({ mutationFn: save, onSuccess: () => showToast('Groups saved') });
  const sheet = trip.teeSheets.find(({ id }) => id === sheetId) ?? unstartedSheets(trip)[0] ?? trip.teeSheets[0];

  if (!sheet) {
    return (
      <DetailLayout title="Foursomes" subtitle={trip.name}>
        <EmptyState icon="golf" title="No tee times yet" message="Groups appear here once the trip has a round." />
      </DetailLayout>
    );
  }

  const organising = isOrganiser(trip);
  const groups = groupsIn(sheet);
  const repeats = organising ? repeatedPairs(trip.teeSheets.map(groupsIn)) : [];
  const selected = trip.members.find(({ id }) => id === selectedId);
  const unsaved = changedSheets.length > 0;

  const regroup = (next: Groups): void => {
    change(sheet, next);
    setSelectedId(null);
    saving.reset();
  };

  const rounds = trip.teeSheets.length > 1 && (
    <ChipRow
      label="Round"
      choices={trip.teeSheets.map(({ id }) => ({ value: id, label: roundName(trip, id) }))}
      value={sheet.id}
      onChange={(id) => {
        setSelectedId(null);
        onSheet(id);
      }}
    />
  );
  const screen = { title: 'Foursomes', subtitle: trip.name, pinned: rounds };
  const summary = <SheetSummary name={roundName(trip, sheet.id)} sheet={sheet} />;
  const board = { trip, sheet, groups, repeats, selectedId, onSelect: setSelectedId };

  if (!organising) {
    return (
      <DetailLayout {...screen}>
        {summary}
        <GroupBoard {...board} />
      </DetailLayout>
    );
  }

  const editRound = (): void => navigation.navigate('TeeTimes', { tripId: trip.id, sheetId: sheet.id });

  return (
    <FormLayout
      {...screen}
      actions={[{ icon: 'pencil-outline', label: 'Edit course, times and games', onPress: editRound }]}
      form={{
        submit: unsaved ? saving.mutate : goBack,
        submitting: saving.isPending,
        error: saving.error && messageOf(saving.error),
        hasUnsavedInput: () => unsaved,
      }}
      submitLabel={unsaved ? 'Save groups' : 'Done'}
      submitTone={unsaved ? 'primary' : 'tonal'}
      footer={
        selected && (
          <SwapPrompt
            name={shortName(selected, trip.members)}
            onSitOut={groups.flat().includes(selected.id) ? () => regroup(sitOut(groups, selected.id)) : undefined}
          />
        )
      }
    >
      {summary}
      <ProposalButtons
        trip={trip}
        sheet={sheet}
        someoneSitsOut={sittingOut(trip, groups).length > 0}
        onPropose={(proposal) => propose(proposal).then(() => setSelectedId(null))}
      />
      {trip.teeSheets.length > 1 && (
        <Fact icon={repeats.length === 0 ? 'check-circle-outline' : 'repeat'}>
          {repeats.length === 0 ? 'No repeat pairings' : counted(repeats.length, 'repeat pairing')} over{' '}
          {trip.teeSheets.length} rounds
        </Fact>
      )}
      <Fact icon="gesture-tap">Tap two players to swap them.</Fact>
      <GroupBoard {...board} onChange={regroup} />
    </FormLayout>
  );
}
