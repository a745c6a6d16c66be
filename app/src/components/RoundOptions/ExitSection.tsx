import type { Round } from '@golf/core/schemas/round';
import { isFilled } from '@golf/core/scoring/cells';
import { counted } from '@golf/core/scoring/format';
import { useState, type ReactElement } from 'react';
import Card from '@/components/common/Card';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import ListRow from '@/components/common/ListRow';
import SectionTitle from '@/components/common/SectionTitle';
import { discardRound, leaveRound } from '@/services/rounds/roundActions';
import { useMe } from '@/stores/session';

interface ExitSectionProps {
  round: Round;
  onGone: () => void;
}

export default function ExitSection({ round, onGone }: ExitSectionProps): ReactElement {
  const me = useMe();
  const [asking, setAsking] = useState<'leave' | 'discard' | null>(null);
  const hosting = round.hostId === me.id;
  const heir = round.players.find(({ userId }) => userId && userId !== me.id);
  const mayLeave = !hosting || heir !== undefined;
  const mayDiscard = hosting && (round.status !== 'locked' || !heir);
  const dialog = { danger: true, onDismiss: () => setAsking(null) };

  return (
    <>
      <SectionTitle>Finished with it?</SectionTitle>
      <Card>
        {mayLeave && <ListRow icon="exit-run" title="Leave round" danger onPress={() => setAsking('leave')} />}
        {mayDiscard && (
          <ListRow icon="delete-outline" title="Discard round" danger onPress={() => setAsking('discard')} />
        )}
      </Card>
      <ConfirmDialog
        {...dialog}
        visible={asking === 'leave'}
        title="Leave this round?"
        message={`Your seat becomes a guest's and keeps its scores. The round leaves your history and your index.${hosting ? ` ${heir?.name} becomes the host.` : ''}`}
        confirmLabel="Leave"
        onConfirm={() => leaveRound(round.id).then(onGone)}
      />
      <ConfirmDialog
        {...dialog}
        visible={asking === 'discard'}
        title="Discard this round?"
        message={`The round, its ${counted(round.scores.filter(isFilled).length, 'score')} and its photos are deleted for everyone. This cannot be undone.`}
        confirmLabel="Discard"
        onConfirm={() => {
          discardRound(round);
          onGone();
        }}
      />
    </>
  );
}
