import type { Trip } from '@golf/core/schemas/trip';
import type { TeeSheet } from '@golf/core/schemas/tripItinerary';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ListRow from '@/components/common/ListRow';
import PillButton from '@/components/common/PillButton';
import Sheet from '@/components/common/Sheet';
import { useAction } from '@/hooks/useAction';
import type { Proposal } from '@/hooks/useFoursomes';
import { shared } from '@/styles/shared';
import { roundName, unstartedSheets } from '@/utils/tripPlan';

interface ProposalButtonsProps {
  trip: Trip;
  sheet: TeeSheet;
  someoneSitsOut: boolean;
  onPropose: (proposal: Proposal) => Promise<void>;
}

type Way = Omit<Proposal, 'sheets'> & { icon: string; title: string; detail: string };

const WAYS: Way[] = [
  { method: 'mix', icon: 'shuffle-variant', title: 'Mix', detail: 'New partners, given the other rounds' },
  { method: 'handicap', icon: 'scale-balance', title: 'Balance by handicap', detail: 'Groups of even strength' },
  { method: 'standings', metric: 'net', icon: 'podium', title: 'By net standings', detail: 'The leaders go out last' },
  {
    method: 'standings',
    metric: 'gross',
    icon: 'podium',
    title: 'By gross standings',
    detail: 'The leaders go out last',
  },
];

const EVERYONE: Way = {
  method: 'mix',
  everyone: true,
  icon: 'account-group-outline',
  title: 'Mix, with everyone playing',
  detail: 'Brings back those who sit out',
};

/** One tap draws every round that has not started. The other ways draw the round in view. */
export default function ProposalButtons({
  trip,
  sheet,
  someoneSitsOut,
  onPropose,
}: ProposalButtonsProps): ReactElement | null {
  const [choosing, setChoosing] = useState(false);
  const propose = useAction(onPropose);
  const open = unstartedSheets(trip);
  if (!open.includes(sheet)) return null;

  function choose(way: Way): void {
    setChoosing(false);
    propose.mutate({ ...way, sheets: [sheet] });
  }

  return (
    <View style={shared.wrap}>
      <PillButton
        label={['Mix the groups', 'Mix both rounds'][open.length - 1] ?? `Mix all ${open.length} rounds`}
        icon="shuffle-variant"
        tone="tonal"
        busy={propose.isPending}
        style={styles.mix}
        onPress={() => propose.mutate({ method: 'mix', sheets: open })}
      />
      <PillButton label="Other ways" tone="plain" disabled={propose.isPending} onPress={() => setChoosing(true)} />
      <Sheet
        visible={choosing}
        title={`Draw ${roundName(trip, sheet.id).toLowerCase()}`}
        onDismiss={() => setChoosing(false)}
      >
        {[...WAYS, ...(someoneSitsOut ? [EVERYONE] : [])].map((way) => (
          <ListRow key={way.title} icon={way.icon} title={way.title} detail={way.detail} onPress={() => choose(way)} />
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ mix: { flexGrow: 1 } });
