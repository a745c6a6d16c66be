import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { writeWolfChoice } from '@/services/rounds/cardWrites';
import { engine } from '@/services/sync/connection';
import { useSync } from '@/stores/sync';
import { useAppTheme } from '@/theme';
import PadKey from './PadKey';
import type { WolfQuestion } from './wolfQuestions';

interface WolfPromptProps {
  roundId: string;
  question: WolfQuestion;
}

/** Names the wolf, and takes a partner or lone in one tap. */
function WolfPrompt({ roundId, question }: WolfPromptProps): ReactElement {
  const { colors } = useAppTheme();
  const { sideGameId, hole, wolf, options, mayChoose } = question;

  function choose(partnerId: string | null): void {
    const round = useSync.getState().rounds[roundId];
    if (round) writeWolfChoice(engine(), round, { sideGameId, hole, wolfPlayerId: wolf.id, partnerId });
  }

  const made = options.find(({ chosen }) => chosen);
  const call = made
    ? made.partnerId
      ? `, with ${made.name}`
      : ', alone'
    : mayChoose
      ? '. Partner or lone?'
      : ', and has yet to choose';
  return (
    <View role="group" aria-label={`Wolf on hole ${hole}`} style={styles.prompt}>
      <Text numberOfLines={1} maxFontSizeMultiplier={1.3} style={[styles.question, { color: colors.onSurface }]}>
        {`${wolf.name} is the wolf on ${hole}${call}`}
      </Text>
      {mayChoose && (
        <View style={styles.options}>
          {options.map(({ partnerId, name, chosen }) => (
            <PadKey
              key={partnerId}
              label={name}
              name={partnerId ? `Partner ${name}` : 'Lone wolf'}
              word
              tone={chosen ? 'main' : 'number'}
              disabled={false}
              onPress={() => choose(partnerId)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

export default memo(WolfPrompt);

const styles = StyleSheet.create({
  prompt: { gap: 4 },
  question: { paddingLeft: 6, fontSize: 13, fontWeight: '600' },
  options: { flexDirection: 'row', gap: 5 },
});
