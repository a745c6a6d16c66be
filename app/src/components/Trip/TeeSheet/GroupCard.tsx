import type { Trip } from '@golf/core/schemas/trip';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import { useCramped } from '@/hooks/useCramped';
import { shared } from '@/styles/shared';
import { spacing, TAP_TARGET } from '@/theme';
import { membersWithIds } from '@/utils/tripPlan';
import PlayerTile from './PlayerTile';

interface GroupCardProps {
  trip: Trip;
  name: string;
  time?: string;
  memberIds: string[];
  selectedId: string | null;
  /** Left out where the players cannot be moved. */
  onTap?: (memberId: string) => void;
  /** At the end of the heading: the group's state, or what can be done with it. */
  aside?: ReactNode;
  children?: ReactNode;
}

export default function GroupCard(props: GroupCardProps): ReactElement {
  const { trip, name, time, memberIds, selectedId, onTap, aside, children } = props;
  const cramped = useCramped();
  return (
    <View role="group" aria-label={name}>
      <Card style={styles.card}>
        <View style={[shared.wrap, styles.heading]}>
          <Text variant="titleMedium" style={shared.beside}>
            {time && <Text style={[styles.time, shared.figures]}>{time} </Text>} {name}
          </Text>
          {aside}
        </View>
        <View style={styles.tiles}>
          {membersWithIds(trip, memberIds).map((member) => (
            <PlayerTile
              key={member.id}
              member={member}
              note={member.team === null ? undefined : trip.cupTeamNames?.[member.team]}
              isMe={member.id === trip.myMemberId}
              selected={member.id === selectedId}
              style={cramped ? styles.wholeLine : styles.tile}
              onPress={onTap && (() => onTap(member.id))}
            />
          ))}
        </View>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingTop: spacing.xs },
  // As tall as a button, so that the tiles stay put when one appears.
  heading: {
    minHeight: TAP_TARGET,
    alignContent: 'center',
    rowGap: 0,
    marginBottom: -spacing.xs,
    paddingLeft: spacing.xs,
  },
  time: { fontSize: 18, fontWeight: '700' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 6 },
  wholeLine: { width: '100%' },
  tile: { width: '49%' },
});
