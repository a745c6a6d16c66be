import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Notice from '@/components/common/Notice';
import Sheet from '@/components/common/Sheet';
import RefusedWrites, { describeRefused, useRefused } from '@/components/Sync/RefusedWrites';
import { describeValue, nameIn } from '@/services/rounds/cardWrites';
import type { SyncState } from '@/services/sync/state';
import { useSync } from '@/stores/sync';
import { spacing } from '@/theme';

interface SyncNoticesProps {
  roundId: string;
}

/** The first score of the user's that another phone changed, in words. */
function firstOverride({ overrides, rounds }: SyncState, roundId: string): string | null {
  const round = rounds[roundId];
  const [first, ...others] = overrides.filter((override) => override.roundId === roundId);
  if (!round || !first) return null;
  const { mine, theirs } = first;
  const who = round.players.find(({ userId }) => userId && userId === theirs.updatedBy)?.name ?? 'The host';
  const change = `from ${describeValue(mine)} to ${describeValue(theirs)}`;
  const more = others.length > 0 ? ` (and ${others.length} more)` : '';
  return `${who} changed ${nameIn(round, theirs.roundPlayerId)}'s hole ${theirs.hole} ${change}${more}`;
}

function acknowledgeOverride(roundId: string): void {
  const { overrides } = useSync.getState();
  const first = overrides.find((override) => override.roundId === roundId);
  useSync.setState({ overrides: overrides.filter((override) => override !== first) });
}

/** What syncing has to tell the golfer about this round. It sits above the card, never over it. */
function SyncNotices({ roundId }: SyncNoticesProps): ReactElement | null {
  const override = useSync((state) => firstOverride(state, roundId));
  const refused = useRefused(roundId);
  const [listing, setListing] = useState(false);
  if (!override && refused.length === 0) return null;
  return (
    <View style={styles.notices}>
      {override && (
        <Notice tone="warning" action={{ label: 'OK', onPress: () => acknowledgeOverride(roundId) }}>
          {override}
        </Notice>
      )}
      {refused.length > 0 && (
        <>
          <Notice tone="error" action={{ label: 'Show', onPress: () => setListing(true) }}>
            {describeRefused(refused)}
          </Notice>
          <Sheet visible={listing} title="Not on the card" onDismiss={() => setListing(false)}>
            <RefusedWrites roundId={roundId} />
          </Sheet>
        </>
      )}
    </View>
  );
}

export default memo(SyncNotices);

const styles = StyleSheet.create({ notices: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingBottom: 6 } });
