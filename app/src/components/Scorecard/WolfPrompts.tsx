import type { GameStanding } from '@golf/core/games/types';
import type { Round } from '@golf/core/schemas/round';
import { memo, type ReactElement } from 'react';
import { useStable } from '@/hooks/useStable';
import WolfPrompt from './WolfPrompt';
import { wolfQuestions } from './wolfQuestions';

interface WolfPromptsProps {
  round: Round;
  standings: GameStanding[];
  /** The pad's hole, where it is open. */
  hole: number | undefined;
  userId: string;
}

function WolfPrompts({ round, standings, hole, userId }: WolfPromptsProps): ReactElement[] {
  const questions = useStable(wolfQuestions(round, standings, hole, userId));
  return questions.map((question) => <WolfPrompt key={question.sideGameId} roundId={round.id} question={question} />);
}

export default memo(WolfPrompts);
