import type { GameStanding } from '@golf/core/games/types';
import { gameStandings } from '@golf/core/games/standings';
import { holeNumbers, parOn, teeOf } from '@golf/core/scoring/holes';
import { playedHoles, type PlayedHole } from '@golf/core/scoring/playerResult';
import type { Round } from '@golf/core/schemas/round';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shared } from '@/styles/shared';
import { brand, lightTheme } from '@/theme';
import PosterRow from './PosterRow';
import PosterText from './PosterText';
import { units } from './posterUnits';
import { recapStandings } from './posterWords';

interface PosterCardProps {
  round: Round;
}

const { colors } = lightTheme;

function scoreCell(played: PlayedHole | undefined): ReactElement {
  const against = played && !played.pickedUp ? played.gross - played.par : 0;
  return (
    <View
      style={[styles.score, against < 0 && styles.under, against > 0 && styles.over, against > 1 && styles.wellOver]}
    >
      <PosterText size={9.5} bold={against < 0} color={against < 0 || against > 1 ? brand.white : brand.ink}>
        {played ? (played.pickedUp ? 'X' : played.gross) : '·'}
      </PosterText>
    </View>
  );
}

function gameLine({ sideGameId, title, summary }: GameStanding): ReactElement {
  return (
    <View key={sideGameId} style={styles.game}>
      <PosterText size={11} bold color={brand.deepGreen} style={styles.gameTitle}>
        {title}
      </PosterText>
      <PosterText size={11} style={shared.grow}>
        {summary}
      </PosterText>
    </View>
  );
}

/** Every player's holes under their name, so that ten fit as well as one, and then the side games. */
export default function PosterCard({ round }: PosterCardProps): ReactElement {
  const holes = holeNumbers(round);
  const across = (cell: (hole: number) => ReactNode): ReactElement => (
    <View style={styles.holes}>
      {holes.map((hole, at) => (
        <View key={hole} style={[styles.cell, at === 9 && styles.turn]}>
          {cell(hole)}
        </View>
      ))}
    </View>
  );
  const games = gameStandings(round);
  return (
    <>
      <View style={styles.layout}>
        {across((hole) => (
          <PosterText size={9} bold color={brand.deepGreen}>
            {hole}
          </PosterText>
        ))}
        {across((hole) => (
          <PosterText size={9} color={colors.onSurfaceVariant}>
            {parOn(teeOf(round, round), hole)}
          </PosterText>
        ))}
      </View>
      {recapStandings(round).map(({ player, ...standing }) => {
        const played = playedHoles(round, player);
        return (
          <PosterRow key={player.id} {...standing}>
            {across((hole) => scoreCell(played.find((candidate) => candidate.hole === hole)))}
          </PosterRow>
        );
      })}
      {games.length > 0 && <View style={styles.games}>{games.map(gameLine)}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  layout: { gap: units(1), paddingVertical: units(4), borderRadius: units(6), backgroundColor: brand.paleGreen },
  holes: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
  turn: { marginLeft: units(8) },
  score: {
    width: units(16),
    height: units(16),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: units(3),
  },
  under: { borderRadius: units(8), backgroundColor: colors.underPar },
  over: { backgroundColor: colors.mapWater },
  wellOver: { backgroundColor: colors.overPar },
  games: {
    gap: units(4),
    marginTop: units(10),
    padding: units(10),
    borderRadius: units(8),
    backgroundColor: colors.cardBand,
  },
  game: { flexDirection: 'row', gap: units(8) },
  gameTitle: { width: units(76) },
});
