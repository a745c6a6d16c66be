import type { Trip } from '@golf/core/schemas/trip';
import type { DayScore, TripPlayer } from '@golf/core/schemas/tripResults';
import { counted, formatSigned, formatToPar } from '@golf/core/scoring/format';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import ListRow from '@/components/common/ListRow';
import Muted from '@/components/common/Muted';
import Notice from '@/components/common/Notice';
import PillButton from '@/components/common/PillButton';
import Sheet from '@/components/common/Sheet';
import { formatDay } from '@/utils/dates';
import { isOrganiser, takesPart } from '@/utils/tripPlan';
import MemberDialog from '../Group/MemberDialog';

interface PlayerDialogProps {
  trip: Trip;
  player: TripPlayer;
  onDismiss: () => void;
}

function describe({ gross, toPar, net, netToPar, holesPlayed, withdrawn }: DayScore): string {
  return [
    toPar !== null && `Gross ${gross} (${formatToPar(toPar)})`,
    netToPar !== null && `net ${net} (${formatToPar(netToPar)})`,
    counted(holesPlayed, 'hole'),
    withdrawn && 'withdrew',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** One player's trip, day by day. */
export default function PlayerDialog({ trip, player, onDismiss }: PlayerDialogProps): ReactElement {
  const navigation = useNavigation();
  const [adjusting, setAdjusting] = useState(false);
  const member = trip.members.find(({ id }) => id === player.id);
  const played = player.days.filter(({ holesPlayed }) => holesPlayed > 0);

  function openCard({ roundIds, open }: DayScore): void {
    const roundId = roundIds.at(-1);
    onDismiss();
    if (roundId) navigation.navigate(open ? 'Scorecard' : 'Recap', { roundId });
  }

  return (
    <Sheet visible title={player.name} onDismiss={onDismiss}>
      {played.length === 0 && <Muted>No scores yet.</Muted>}
      {played.map((score) => (
        <ListRow
          key={score.day}
          title={`${formatDay(score.day)}${trip.uncountedDays.includes(score.day) ? ' · not counting' : ''}`}
          detail={describe(score)}
          onPress={takesPart(trip) ? () => openCard(score) : undefined}
        />
      ))}
      {player.adjustment !== 0 && (
        <Notice icon="gavel">
          {formatSigned(player.adjustment)} on the trip total{player.adjustmentReason && `: ${player.adjustmentReason}`}
        </Notice>
      )}
      {member && isOrganiser(trip) && (
        <PillButton label="Adjust strokes" tone="tonal" onPress={() => setAdjusting(true)} />
      )}
      {member && adjusting && <MemberDialog trip={trip} member={member} onDismiss={onDismiss} />}
    </Sheet>
  );
}
