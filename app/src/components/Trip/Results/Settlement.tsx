import type { Trip } from '@golf/core/schemas/trip';
import type { TripResults, TripSettlement } from '@golf/core/schemas/tripResults';
import { counted, formatSigned } from '@golf/core/scoring/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import EmptyState from '@/components/common/EmptyState';
import Notice from '@/components/common/Notice';
import SectionTitle from '@/components/common/SectionTitle';
import { useCramped } from '@/hooks/useCramped';
import { shared } from '@/styles/shared';
import { radius, spacing, useAppTheme } from '@/theme';

interface SettlementProps {
  trip: Trip;
  results: TripResults;
}

function myStanding({ balances }: TripSettlement, myId: string | null): string {
  const points = balances.find(({ id }) => id === myId)?.points ?? 0;
  return points === 0 ? 'You are level' : `You are ${counted(Math.abs(points), 'point')} ${points > 0 ? 'up' : 'down'}`;
}

/** Every side game of the trip, netted to one short list of payments. */
export default function Settlement({ trip, results: { settlement } }: SettlementProps): ReactElement {
  const { colors } = useAppTheme();
  const cramped = useCramped();
  if (!settlement?.payments.length) {
    const message = 'Points from every side game on the trip are added up here, into one short list of who pays whom.';
    return <EmptyState icon="handshake-outline" title="Nothing to settle" message={message} />;
  }

  const line = (key: string, text: string, figure: string, mine: boolean): ReactElement => (
    <View
      key={key}
      role="listitem"
      style={[!cramped && shared.row, styles.line, mine && { backgroundColor: colors.selectedCell }]}
    >
      <Text variant="bodyLarge" style={!cramped && shared.grow}>
        {text}
      </Text>
      <Text variant="titleMedium" style={[shared.bold, shared.figures]}>
        {figure}
      </Text>
    </View>
  );

  return (
    <>
      <SectionTitle>{myStanding(settlement, trip.myMemberId)}</SectionTitle>
      <Notice icon={settlement.final ? 'check-circle-outline' : 'timer-sand'}>
        {settlement.final ? 'Final: every round is locked.' : 'So far: this can change until every round is locked.'}
      </Notice>
      <Card style={styles.card}>
        <View role="list" aria-label="Payments">
          {settlement.payments.map(({ from, to, points }) =>
            line(
              from.id + to.id,
              `${from.name} pays ${to.name}`,
              counted(points, 'point'),
              [from.id, to.id].some((id) => id === trip.myMemberId),
            ),
          )}
        </View>
      </Card>
      <SectionTitle>Points won and lost</SectionTitle>
      <Card style={styles.card}>
        <View role="list" aria-label="Balances">
          {settlement.balances.map(({ id, name, points }) =>
            line(id, name, formatSigned(points), id === trip.myMemberId),
          )}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  line: { minHeight: 44, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radius.chip },
});
