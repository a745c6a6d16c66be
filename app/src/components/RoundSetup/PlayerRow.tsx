import { formatHandicap, parseHandicap } from '@golf/core/handicap/handicapText';
import type { RoundPlayer } from '@golf/core/schemas/round';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import IconAction from '@/components/common/IconAction';
import Muted from '@/components/common/Muted';
import { useCramped } from '@/hooks/useCramped';
import { shared } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';
import type { DraftPlayer } from '@/utils/roundDraft';
import HandicapField from './HandicapField';

interface PlayerRowProps {
  player: DraftPlayer;
  indexText: string;
  /** What the index comes to on this tee, once there is one. */
  courseHandicap: RoundPlayer['courseHandicap'];
  /** Where it is not the round's. */
  teeName: string | undefined;
  onTypeIndex: (text: string) => void;
  onOpen: () => void;
  onRemove: () => void;
}

export default function PlayerRow(props: PlayerRowProps): ReactElement {
  const { player, indexText, courseHandicap, teeName, onTypeIndex, onOpen, onRemove } = props;
  const { colors } = useAppTheme();
  const [typing, setTyping] = useState(false);
  const cramped = useCramped();
  const width = 64 * useWindowDimensions().fontScale;
  const problem = typing ? null : parseHandicap(indexText).problem;
  const details = [
    player.withdrawn && 'Withdrawn',
    !player.userId && 'Guest',
    teeName && `${teeName} tee`,
    courseHandicap === null ? 'No handicap' : `Plays\u00a0off\u00a0${formatHandicap(courseHandicap, 'course')}`,
  ];
  return (
    <View>
      <View style={[shared.row, styles.row, cramped && styles.stacked]}>
        <Pressable
          role="button"
          accessibilityHint="Opens their tee and course handicap"
          onPress={onOpen}
          style={({ pressed }) => [
            shared.row,
            shared.grow,
            styles.name,
            cramped && styles.wholeLine,
            pressed && shared.pressed,
          ]}
        >
          <View style={shared.grow}>
            <Text variant="bodyLarge" numberOfLines={2} style={shared.bold}>
              {player.name}
            </Text>
            <Muted>{details.filter(Boolean).join(' · ')}</Muted>
          </View>
          <Icon source="pencil-outline" size={18} color={colors.onSurfaceVariant} />
        </Pressable>
        {cramped && <Muted style={styles.label}>Index</Muted>}
        <HandicapField
          label={`Handicap index for ${player.name}`}
          hideLabel
          placeholder="Index"
          value={indexText}
          aria-invalid={problem !== null}
          onChangeText={onTypeIndex}
          onFocus={() => setTyping(true)}
          onBlur={() => setTyping(false)}
          centred
          style={{ width }}
        />
        <IconAction icon="close" label={`Remove ${player.name}`} color={colors.error} onPress={onRemove} />
      </View>
      {problem && (
        <Text role="alert" style={{ color: colors.error }}>
          {problem}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, marginRight: -spacing.md },
  name: { minHeight: 48, paddingRight: spacing.md },
  label: { flexGrow: 1 },
  stacked: { flexWrap: 'wrap' },
  wholeLine: { flexBasis: '100%' },
});
