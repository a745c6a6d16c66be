import type { CourseDetail } from '@golf/core/schemas/course';
import type { TripMember } from '@golf/core/schemas/trip';
import { counted } from '@golf/core/scoring/format';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ListRow from '@/components/common/ListRow';
import PillButton from '@/components/common/PillButton';
import Sheet from '@/components/common/Sheet';
import TeeSelector from '@/components/Course/TeeSelector';

interface MemberTeesProps {
  course: CourseDetail;
  players: TripMember[];
  teeSetId: string;
  /** The tee of each player who is not on the round's. */
  value: Record<string, string>;
  onChange: (memberTees: Record<string, string>) => void;
}

export default function MemberTees({ course, players, teeSetId, value, onChange }: MemberTeesProps): ReactElement {
  const [open, setOpen] = useState(false);
  const others = players.filter(({ id }) => (value[id] ?? teeSetId) !== teeSetId).length;
  const close = (): void => setOpen(false);

  function choose(memberId: string, chosen: string): void {
    onChange(
      Object.fromEntries(Object.entries({ ...value, [memberId]: chosen }).filter(([, tee]) => tee !== teeSetId)),
    );
  }

  return (
    <>
      <ListRow
        icon="golf-tee"
        title="Players on another tee"
        detail={others > 0 ? counted(others, 'player') : 'Nobody'}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title="Each player’s tee"
        footer={<PillButton label="Done" onPress={close} />}
        onDismiss={close}
      >
        {players.map(({ id, name }) => (
          <View key={id} role="group" aria-label={name}>
            <TeeSelector
              readOnly
              label={name}
              course={course}
              value={value[id] ?? teeSetId}
              onChange={(tee) => choose(id, tee.id)}
            />
          </View>
        ))}
      </Sheet>
    </>
  );
}
