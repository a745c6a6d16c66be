import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import Muted from '@/components/common/Muted';
import type { ListedActivity } from '@/hooks/useActivities';
import { useCramped } from '@/hooks/useCramped';
import { useMe } from '@/stores/session';
import { shared } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';
import { formatDay, localDay } from '@/utils/dates';
import { figuresOf, KINDS } from './describe';

interface ActivityCardProps {
  activity: ListedActivity;
}

export default function ActivityCard({ activity }: ActivityCardProps): ReactElement {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const [main, second] = figuresOf(activity, useMe().units);
  const cramped = useCramped();
  const { unsent } = activity;
  const { label, icon } = KINDS[activity.type];
  const facts = [formatDay(localDay(new Date(activity.startedAt))), activity.discipline, unsent && 'Not sent yet'];
  return (
    <Card
      style={[styles.card, cramped && styles.stacked]}
      onPress={unsent ? undefined : () => navigation.navigate('Activity', { activityId: activity.id })}
    >
      <Icon source={icon} size={28} color={colors.primary} />
      <View style={shared.grow}>
        <Text variant="titleMedium" style={shared.bold}>
          {label}
        </Text>
        <Muted numberOfLines={2}>{facts.filter(Boolean).join(' · ')}</Muted>
      </View>
      <View style={cramped ? styles.wholeLine : styles.figures}>
        <Text variant="titleMedium" style={shared.bold}>
          {main?.value}
        </Text>
        <Muted>{second?.value}</Muted>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stacked: { flexWrap: 'wrap', rowGap: spacing.xs },
  wholeLine: {
    flexBasis: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  figures: { alignItems: 'flex-end' },
});
