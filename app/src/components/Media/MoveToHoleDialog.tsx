import { holeNumbers } from '@golf/core/scoring/holes';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import ChoiceChip from '@/components/common/ChoiceChip';
import Notice from '@/components/common/Notice';
import QueryView from '@/components/common/QueryView';
import Sheet from '@/components/common/Sheet';
import { useRound } from '@/hooks/useRound';
import { messageOf } from '@/services/api/client';
import { moveShot } from '@/services/photos/shotActions';
import type { Shot } from '@/services/photos/shots';
import { shared } from '@/styles/shared';

interface MoveToHoleDialogProps {
  shot: Shot;
  roundId: string;
  onDismiss: () => void;
}

export default function MoveToHoleDialog({ shot, roundId, onDismiss }: MoveToHoleDialogProps): ReactElement {
  const round = useRound(roundId);
  const move = useMutation({
    mutationFn: (hole: number | null) => moveShot(shot, hole),
    onSuccess: onDismiss,
    gcTime: 0,
  });
  return (
    <Sheet visible title="Move to hole" onDismiss={onDismiss}>
      {move.error && <Notice tone="error">{messageOf(move.error)}</Notice>}
      <QueryView query={round}>
        {(card) => (
          <View role="radiogroup" aria-label="Hole" style={shared.wrap}>
            {[...holeNumbers(card), null].map((hole) => (
              <ChoiceChip
                key={hole}
                exclusive
                label={hole ? String(hole) : 'No hole'}
                accessibilityLabel={hole ? `Hole ${hole}` : undefined}
                chosen={hole === (move.isPending ? move.variables : shot.hole)}
                onPress={() => move.mutate(hole)}
              />
            ))}
          </View>
        )}
      </QueryView>
    </Sheet>
  );
}
