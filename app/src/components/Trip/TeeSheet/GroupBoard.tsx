import { rulesOf } from '@golf/core/games/registry';
import type { Trip } from '@golf/core/schemas/trip';
import type { TeeSheet } from '@golf/core/schemas/tripItinerary';
import { counted, listed } from '@golf/core/scoring/format';
import { shortName } from '@golf/core/scoring/names';
import { gamesLeftOut } from '@golf/core/trips/games';
import { addToGroup, swapMembers, type Groups, type RepeatedPair } from '@golf/core/trips/groups';
import { MAX_GROUP_SIZE, MAX_GROUPS } from '@golf/core/trips/limits';
import { slotTime } from '@golf/core/trips/localTime';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import PillButton from '@/components/common/PillButton';
import { useAppTheme } from '@/theme';
import { hasStarted, membersWithIds, sittingOut } from '@/utils/tripPlan';
import Fact from '../Fact';
import GroupCard from './GroupCard';

interface GroupBoardProps {
  trip: Trip;
  sheet: TeeSheet;
  groups: Groups;
  repeats: RepeatedPair[];
  selectedId: string | null;
  onSelect: (memberId: string | null) => void;
  /** Left out for those who may only look. */
  onChange?: (groups: Groups) => void;
}

/** One round's groups. The organiser taps one player and then another to swap them. */
export default function GroupBoard(props: GroupBoardProps): ReactElement {
  const { trip, sheet, groups, repeats, selectedId, onSelect, onChange } = props;
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const resting = sittingOut(trip, groups).map(({ id }) => id);
  const lastStarted = sheet.groups.findLastIndex(hasStarted);

  function describePair({ memberIds, times }: RepeatedPair): string {
    const names = membersWithIds(trip, memberIds).map((member) => shortName(member, trip.members));
    return `${listed(names)} meet ${times === 2 ? 'twice' : `${times} times`}`;
  }

  function tap(memberId: string): void {
    if (selectedId === null) onSelect(memberId);
    else if (selectedId === memberId) onSelect(null);
    else onChange?.(swapMembers(groups, selectedId, memberId));
  }

  function actionFor(memberIds: string[], at: number): ReactElement | undefined {
    const saved = sheet.groups[at];
    const button = (label: string, icon: string, onPress: () => void): ReactElement => (
      <PillButton
        label={label}
        accessibilityLabel={`${label}, group ${at + 1}`}
        icon={icon}
        tone="plain"
        onPress={onPress}
      />
    );
    if (saved?.roundId && hasStarted(saved)) {
      const card = { roundId: saved.roundId };
      return saved.status === 'locked'
        ? button('Recap', 'flag-checkered', () => navigation.navigate('Recap', card))
        : button('Live card', 'golf-tee', () => navigation.navigate('Scorecard', card));
    }
    if (!onChange) return undefined;
    if (selectedId && !memberIds.includes(selectedId) && memberIds.length < MAX_GROUP_SIZE) {
      return button('Move here', 'arrow-collapse-down', () => onChange(addToGroup(groups, selectedId, at)));
    }
    // Later groups move up a slot, which one that has gone out cannot do.
    if (memberIds.length === 0 && at > lastStarted) {
      return button('Remove', 'close', () => onChange(groups.filter((_, position) => position !== at)));
    }
    return undefined;
  }

  return (
    <>
      {groups.map((memberIds, at) => {
        const saved = sheet.groups[at];
        const leftOut = memberIds.length > 0 ? gamesLeftOut(sheet.games, memberIds.length) : [];
        const repeated = repeats.filter((pair) => pair.memberIds.every((id) => memberIds.includes(id)));
        return (
          <GroupCard
            key={at}
            trip={trip}
            name={`Group ${at + 1}`}
            time={saved?.time ?? slotTime(sheet.firstTime, sheet.intervalMinutes, at) ?? undefined}
            memberIds={memberIds}
            selectedId={selectedId}
            onTap={onChange && !(saved && hasStarted(saved)) ? tap : undefined}
            aside={actionFor(memberIds, at)}
          >
            {repeated.length > 0 && (
              <Fact icon="repeat" color={colors.tertiary}>
                {repeated.map(describePair).join('\n')}
              </Fact>
            )}
            {leftOut.length > 0 && (
              <Fact icon="alert-outline" color={colors.tertiary}>
                No {listed(leftOut.map(({ type }) => rulesOf(type).title))} with {counted(memberIds.length, 'player')}
              </Fact>
            )}
          </GroupCard>
        );
      })}
      {onChange && groups.length < MAX_GROUPS && (
        <PillButton
          label={selectedId ? 'Move to a new group' : 'Add a group'}
          icon="plus"
          tone="plain"
          onPress={() => onChange(selectedId ? addToGroup(groups, selectedId, groups.length) : [...groups, []])}
        />
      )}
      {resting.length > 0 && (
        <GroupCard trip={trip} name="Sitting out" memberIds={resting} selectedId={selectedId} onTap={onChange && tap} />
      )}
    </>
  );
}
