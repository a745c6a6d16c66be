import type { HoleScore } from '@golf/core/schemas/score';
import { filledCells } from '@golf/core/scoring/cells';
import { counted } from '@golf/core/scoring/format';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Card from '@/components/common/Card';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import Muted from '@/components/common/Muted';
import Notice from '@/components/common/Notice';
import SectionTitle from '@/components/common/SectionTitle';
import { useCramped } from '@/hooks/useCramped';
import type { RoundForm } from '@/hooks/useRoundForm';
import { spacing } from '@/theme';
import { shownIndex, withoutPlayer, type Candidate, type DraftPlayer } from '@/utils/roundDraft';
import PlayerDialog from './PlayerDialog';
import PlayerRow from './PlayerRow';
import PlayerSelector from './PlayerSelector';

interface PlayersSectionProps {
  form: RoundForm;
  candidates: Candidate[];
  /** The card's scores, in a round that has begun. */
  scores?: HoleScore[];
  /** Hears that the host agreed to lose a player's scores. */
  onDropScores?: (playerId: string) => void;
}

export default function PlayersSection({ form, candidates, scores, onDropScores }: PlayersSectionProps): ReactElement {
  const { players, teeSetId } = form.values;
  const [editing, setEditing] = useState<DraftPlayer | null>(null);
  const [removing, setRemoving] = useState<DraftPlayer | null>(null);
  const cramped = useCramped();
  const tees = form.course?.teeSets ?? [];
  const scoreCount = ({ id }: DraftPlayer): number => filledCells({ scores: scores ?? [] }, id).size;
  const remove = ({ id }: DraftPlayer): void => form.set(withoutPlayer(form.values, id));
  const change = ({ id }: DraftPlayer, changes: Partial<DraftPlayer>): void =>
    form.set({ players: players.map((player) => (player.id === id ? { ...player, ...changes } : player)) });

  return (
    <>
      <SectionTitle>Players</SectionTitle>
      {players.length === 0 ? (
        <Notice tone="warning">A round needs at least one player.</Notice>
      ) : (
        <Card style={styles.card}>
          {!cramped && (
            <Muted aria-hidden style={styles.heading}>
              Handicap index
            </Muted>
          )}
          {players.map((player, at) => (
            <PlayerRow
              key={player.id}
              player={player}
              indexText={shownIndex(player, form.indexOf)}
              courseHandicap={form.arrangement?.players[at]?.courseHandicap ?? player.courseHandicap}
              teeName={tees.find(({ id }) => id === player.teeSetId && id !== teeSetId)?.name}
              onTypeIndex={(indexText) => change(player, { indexText, courseHandicap: null })}
              onOpen={() => setEditing(player)}
              onRemove={() => (scoreCount(player) > 0 ? setRemoving(player) : remove(player))}
            />
          ))}
        </Card>
      )}
      <PlayerSelector form={form} candidates={candidates} />
      {editing && (
        <PlayerDialog
          player={editing}
          tees={tees}
          roundTeeId={teeSetId}
          canWithdraw={scores !== undefined}
          onSave={(changes) => change(editing, changes)}
          onDismiss={() => setEditing(null)}
        />
      )}
      {removing && (
        <ConfirmDialog
          visible
          title={`Remove ${removing.name}?`}
          message={`Saving will delete their ${counted(scoreCount(removing), 'score')}. To keep the scores, tap their name and mark them withdrawn.`}
          confirmLabel="Remove with scores"
          danger
          onConfirm={() => {
            onDropScores?.(removing.id);
            remove(removing);
          }}
          onDismiss={() => setRemoving(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  heading: { alignSelf: 'flex-end', marginBottom: -spacing.sm, fontSize: 12 },
});
