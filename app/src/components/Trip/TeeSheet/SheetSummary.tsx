import { rulesOf } from '@golf/core/games/registry';
import type { TeeSheet } from '@golf/core/schemas/tripItinerary';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import Muted from '@/components/common/Muted';
import { shared } from '@/styles/shared';
import { formatDay } from '@/utils/dates';
import { describeTerms } from '@/utils/gameSetup';
import { HOLE_CHOICES } from '@/utils/tripPlan';
import Fact from '../Fact';

interface SheetSummaryProps {
  name: string;
  sheet: TeeSheet;
}

/** Where and when a round is played, and for what. */
export default function SheetSummary({ name, sheet }: SheetSummaryProps): ReactElement {
  const nine = sheet.holes !== 'all' && HOLE_CHOICES.find(({ value }) => value === sheet.holes)?.label;
  return (
    <>
      <View>
        <Muted>{[name, formatDay(sheet.day), nine].filter(Boolean).join(' · ')}</Muted>
        <Text variant="titleMedium" style={shared.bold}>
          {sheet.courseName}
        </Text>
      </View>
      {sheet.games.map((game, at) => (
        <Fact key={at} icon="cards-playing-outline">
          {rulesOf(game.type).title}
          {game.singles && ' singles'} · {describeTerms(game)}
        </Fact>
      ))}
    </>
  );
}
