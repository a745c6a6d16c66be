import type { CourseDetail, TeeSet } from '@golf/core/schemas/course';
import { useState, type ComponentProps, type ReactElement } from 'react';
import TeeDialog from '@/components/Course/TeeDialog';
import TeeSelector from '@/components/Course/TeeSelector';
import { useFriends } from '@/hooks/useFriends';
import { useLastTime } from '@/hooks/useLastTime';
import { useMe } from '@/stores/session';
import type { Candidate, RoundDraft } from '@/utils/roundDraft';
import GamesSection from './GamesSection';
import HolesSelector from './HolesSelector';
import PlayersSection from './PlayersSection';

interface RoundFieldsProps extends Omit<ComponentProps<typeof PlayersSection>, 'candidates'> {
  /** Offered before friends and guests, in a trip's round. */
  tripMembers?: Candidate[];
}

const RECENT_GUESTS_FIRST = 3;

/** All of the round form below the course: tee, holes, date, players and games. */
export default function RoundFields({ tripMembers = [], ...players }: RoundFieldsProps): ReactElement {
  const { form } = players;
  const { course, values } = form;
  const me = useMe();
  const friends = useFriends().data ?? [];
  const guests = useLastTime().data?.guests ?? [];
  const [editedTee, setEditedTee] = useState<TeeSet | null>(null);

  const accounts = [me, ...friends]
    .filter(({ id }) => !tripMembers.some(({ userId }) => userId === id))
    .map(({ id, displayName }) => ({ userId: id, name: displayName }));
  const candidates = [
    ...tripMembers,
    ...guests.slice(0, RECENT_GUESTS_FIRST),
    ...accounts,
    ...guests.slice(RECENT_GUESTS_FIRST),
  ];

  const withTee = (tee: TeeSet, changed: CourseDetail): Partial<RoundDraft> => ({
    course: changed,
    tees: [tee, ...values.tees.filter(({ id }) => id !== tee.id)],
  });

  // An edit of someone else's tee is a new tee, and those who were on the old one move to it.
  function replaceTee(tee: TeeSet, changed: CourseDetail): void {
    const moved = (teeSetId: string | null): string | null => (teeSetId === editedTee?.id ? tee.id : teeSetId);
    const reseated = values.players.map((player) => ({ ...player, teeSetId: moved(player.teeSetId) }));
    form.set({ ...withTee(tee, changed), teeSetId: moved(values.teeSetId), players: reseated });
    setEditedTee(null);
  }

  return (
    <>
      {course && (
        <TeeSelector
          course={course}
          value={values.teeSetId}
          error={form.errors.teeSetId}
          onChange={(tee, changed) => form.set({ ...withTee(tee, changed), teeSetId: tee.id })}
        />
      )}
      <HolesSelector form={form} />
      <PlayersSection {...players} candidates={candidates} />
      <GamesSection form={form} onEditTee={setEditedTee} />
      {course && editedTee && (
        <TeeDialog course={course} tee={editedTee} onSaved={replaceTee} onDismiss={() => setEditedTee(null)} />
      )}
    </>
  );
}
