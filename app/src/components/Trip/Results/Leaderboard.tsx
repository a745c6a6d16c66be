import type { Trip } from '@golf/core/schemas/trip';
import type { BoardMetric, TripResults } from '@golf/core/schemas/tripResults';
import { tripBoard } from '@golf/core/trips/boards';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import CheckRow from '@/components/common/CheckRow';
import EmptyState from '@/components/common/EmptyState';
import IconAction from '@/components/common/IconAction';
import Muted from '@/components/common/Muted';
import Notice from '@/components/common/Notice';
import SegmentedHeader from '@/components/common/SegmentedHeader';
import StandingsShareDialog from '@/components/Share/StandingsShareDialog';
import { useAction } from '@/hooks/useAction';
import { countDay } from '@/services/api/tripChanges';
import { exportTripFile } from '@/services/api/tripFiles';
import { shared } from '@/styles/shared';
import { spacing } from '@/theme';
import { formatDay } from '@/utils/dates';
import { isOrganiser, takesPart } from '@/utils/tripPlan';
import ChipRow from '../ChipRow';
import BoardTable from './BoardTable';
import PlayerDialog from './PlayerDialog';

interface LeaderboardProps {
  trip: Trip;
  results: TripResults;
}

const OVERALL = 'overall';
const METRICS = [
  { value: 'gross', label: 'Gross' },
  { value: 'net', label: 'Net' },
] as const;

export default function Leaderboard({ trip, results }: LeaderboardProps): ReactElement {
  const [metric, setMetric] = useState<BoardMetric>('gross');
  const [period, setPeriod] = useState(OVERALL);
  const [playerId, setPlayerId] = useState<string | null>(null);
  const [sharing, setSharing] = useState(false);
  const chosen = results.days.find(({ day }) => day === period);
  const rows = useMemo(() => tripBoard(results, metric, chosen?.day), [results, metric, chosen]);
  const count = useAction((counted: boolean) => countDay(trip.id, period, counted));
  const exportCsv = useAction(() => exportTripFile(trip, 'results.csv'));
  const player = results.players.find(({ id }) => id === playerId);
  const uncounted = results.days.filter(({ counted }) => !counted).map(({ day }) => formatDay(day));
  const periodName = chosen ? formatDay(chosen.day) : 'Overall';

  const message = takesPart(trip) ? 'Every group’s scores arrive here live, hole by hole.' : 'None have been shared.';
  const noScores = <EmptyState icon="podium" title="No scores yet" message={message} />;
  if (results.days.length === 0) return noScores;
  const scored = rows.some(({ holesPlayed }) => holesPlayed > 0);

  const periods = results.days.map(({ day, counted }) => ({
    value: day,
    label: formatDay(day),
    icon: counted ? undefined : 'cancel',
  }));
  const notes = [
    metric === 'net' && 'Net counts at most a net double bogey on each hole.',
    rows.some(({ pickedUp }) => pickedUp) &&
      `* Includes a pick-up${metric === 'gross' ? ', and ranks after cards that were holed out' : ''}.`,
    !chosen &&
      rows.some(({ rank, missedDays }) => rank && missedDays > 0) &&
      'Those who missed a day rank after the rest.',
    !chosen && uncounted.length > 0 && `Not counting: ${uncounted.join('; ')}.`,
  ];

  return (
    <>
      <View style={styles.periods}>
        <ChipRow
          label="Day"
          choices={[{ value: OVERALL, label: 'Overall' }, ...periods]}
          value={chosen?.day ?? OVERALL}
          onChange={setPeriod}
        />
      </View>
      <View style={shared.row}>
        <View style={shared.grow}>
          <SegmentedHeader choiceLabel="Scores" segments={METRICS} value={metric} onChange={setMetric} />
        </View>
        {takesPart(trip) && scored && (
          <View style={styles.exports}>
            <IconAction icon="share-variant" label="Share the standings" onPress={() => setSharing(true)} />
            <IconAction icon="download" label="Export results as CSV" onPress={() => exportCsv.mutate()} />
          </View>
        )}
      </View>
      {chosen && isOrganiser(trip) && (
        <CheckRow
          label="This day counts"
          detail="Towards the overall board and the cup"
          checked={!trip.uncountedDays.includes(chosen.day)}
          onChange={count.mutate}
        />
      )}
      {chosen?.counted === false && !isOrganiser(trip) && (
        <Notice>This day does not count towards the overall board or the cup.</Notice>
      )}
      {scored ? (
        <BoardTable label={`${periodName}, ${metric}`} rows={rows} myId={trip.myMemberId} onPress={setPlayerId} />
      ) : (
        noScores
      )}
      {notes.map((note) => note && <Muted key={note}>{note}</Muted>)}
      {player && <PlayerDialog trip={trip} player={player} onDismiss={() => setPlayerId(null)} />}
      {sharing && (
        <StandingsShareDialog
          trip={trip}
          period={periodName}
          metricLabel={metric === 'net' ? 'Net' : 'Gross'}
          rows={rows}
          settled={!chosen && Boolean(results.settlement?.final)}
          onDismiss={() => setSharing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  periods: { marginTop: spacing.xs },
  exports: { flexDirection: 'row', marginRight: -spacing.sm },
});
