import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import DetailLayout from '@/components/common/DetailLayout';
import Loading from '@/components/common/Loading';
import Notice from '@/components/common/Notice';
import PillButton from '@/components/common/PillButton';
import SectionTitle from '@/components/common/SectionTitle';
import VisibilitySelector from '@/components/common/VisibilitySelector';
import MediaHero from '@/components/Media/MediaHero';
import RoundGallery from '@/components/Media/RoundGallery';
import FinalScoresCard from '@/components/RoundRecap/FinalScoresCard';
import GameResultsSection from '@/components/RoundRecap/GameResultsSection';
import HandicapSection from '@/components/RoundRecap/HandicapSection';
import HighlightsSection from '@/components/RoundRecap/HighlightsSection';
import NoteSection from '@/components/RoundRecap/NoteSection';
import RecapShareDialog from '@/components/Share/RecapShareDialog';
import RefusedWrites from '@/components/Sync/RefusedWrites';
import { useRound } from '@/hooks/useRound';
import type { ScreenProps } from '@/navigation/types';
import { changeDetails } from '@/services/rounds/roundActions';
import { formatDay } from '@/utils/dates';

const IN_A_TRIP = { private: 'Only the players and the members of its trip can see it.' };

export default function RecapScreen({ route, navigation }: ScreenProps<'Recap'>): ReactElement {
  const { roundId } = route.params;
  const query = useRound(roundId);
  const [sharing, setSharing] = useState(false);
  const open = query.data !== undefined && query.data.status !== 'locked';
  const takesPart = Boolean(query.data?.myVisibility);

  // A round has no recap until its lock, and a lock asked for offline may yet be refused.
  useFocusEffect(
    useCallback(() => {
      if (open) navigation.replace('Scorecard', { roundId });
    }, [open, navigation, roundId]),
  );

  return (
    <DetailLayout
      title={query.data?.courseName ?? 'Recap'}
      subtitle={query.data && `Recap · ${formatDay(query.data.date)}`}
      query={query}
      onShare={takesPart ? () => setSharing(true) : undefined}
      actions={[
        takesPart && {
          icon: 'dots-vertical',
          label: 'Round options',
          onPress: () => navigation.navigate('RoundOptions', { roundId }),
        },
      ]}
    >
      {(round) =>
        open ? (
          <Loading />
        ) : (
          <>
            <RefusedWrites roundId={roundId} />
            {!round.lockedAt && (
              <Notice tone="warning" icon="cloud-upload-outline">
                Provisional. The round locks once this phone reaches the server.
              </Notice>
            )}
            <MediaHero album={{ roundId }} canAdd={takesPart} />
            <FinalScoresCard round={round} />
            <PillButton
              label="Full scorecard"
              icon="table"
              tone="tonal"
              onPress={() => navigation.push('Scorecard', { roundId })}
            />
            <GameResultsSection
              round={round}
              onOpen={(sideGameId) => navigation.navigate('Game', { roundId, sideGameId })}
            />
            <HighlightsSection round={round} />
            <SectionTitle>Photos</SectionTitle>
            <RoundGallery roundId={roundId} canAdd={takesPart} />
            <NoteSection round={round} />
            {round.myVisibility && (
              <>
                <HandicapSection round={round} />
                <SectionTitle>Who sees your round</SectionTitle>
                <VisibilitySelector
                  value={round.myVisibility}
                  hints={round.tripId ? IN_A_TRIP : undefined}
                  onChange={(visibility) => changeDetails(round, { visibility })}
                />
                {round.myVisibility !== 'private' && ![round.myVisibility, 'public'].includes(round.visibility) && (
                  <Notice>
                    The host keeps this round {round.visibility === 'private' ? 'private' : 'to friends'}, and others
                    see your scores only where you both allow it.
                  </Notice>
                )}
              </>
            )}
            {sharing && <RecapShareDialog round={round} onDismiss={() => setSharing(false)} />}
          </>
        )
      }
    </DetailLayout>
  );
}
