import type { Round } from '@golf/core/schemas/round';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import ListRow from '@/components/common/ListRow';
import Sheet from '@/components/common/Sheet';

interface ScorecardMenuProps {
  round: Round;
  /** The viewer hosts the round, and it is open. */
  inCharge: boolean;
  onLock: () => void;
  onDismiss: () => void;
}

export default function ScorecardMenu({ round, inCharge, onLock, onDismiss }: ScorecardMenuProps): ReactElement {
  const navigation = useNavigation();
  const roundId = round.id;
  const closingFirst = (action: () => void) => () => {
    onDismiss();
    action();
  };
  return (
    <Sheet visible title={round.courseName} onDismiss={onDismiss}>
      {inCharge && <ListRow icon="lock-outline" title="Lock round" onPress={closingFirst(onLock)} />}
      {inCharge && (
        <ListRow
          icon="pencil-outline"
          title="Edit round"
          detail="Players, tees, handicaps and games"
          onPress={closingFirst(() => navigation.navigate('EditRound', { roundId }))}
        />
      )}
      {round.myVisibility !== null && (
        <ListRow
          icon="account-cog-outline"
          title="Round options"
          detail="Seat links, host, leave or discard"
          onPress={closingFirst(() => navigation.navigate('RoundOptions', { roundId }))}
        />
      )}
    </Sheet>
  );
}
