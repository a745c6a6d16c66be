import type { MyTeeTime } from '@golf/core/schemas/tripItinerary';
import { listed } from '@golf/core/scoring/format';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import IconAction from '@/components/common/IconAction';
import PillButton from '@/components/common/PillButton';
import type { NextStep } from '@/hooks/useNextStep';
import { useNow } from '@/hooks/useNow';
import { openDirections, pointOf } from '@/services/directions';
import { shared } from '@/styles/shared';
import { radius, spacing, useAppTheme } from '@/theme';
import { driveText, leaveText, tripDayName } from '@/utils/tripText';
import Fact from './Fact';

interface NextTeeTimeCardProps {
  teeTime: MyTeeTime;
  timeZone: string;
  step: NextStep;
}

/** The time is large already. */
const HEADLINE_SCALE = 1.3;

/** Where to be, when and with whom. */
export default function NextTeeTimeCard({ teeTime, timeZone, step }: NextTeeTimeCardProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const now = useNow();
  const { day, time, courseName, partnerNames, leave, status } = teeTime;
  const color = colors.onCardHeader;
  const course = pointOf(teeTime);
  const leaving = status === 'draft' && leaveText(teeTime, now);

  return (
    <View role="region" aria-label="Your next tee time" style={[styles.card, { backgroundColor: colors.cardHeader }]}>
      <View style={styles.top}>
        <View style={shared.grow}>
          <Text maxFontSizeMultiplier={HEADLINE_SCALE} style={[styles.eyebrow, { color }]}>
            {status === 'draft' ? 'Your next tee time' : 'Your group is out'}
          </Text>
          <Text maxFontSizeMultiplier={HEADLINE_SCALE} style={[styles.when, { color }]}>
            <Text maxFontSizeMultiplier={HEADLINE_SCALE} style={[styles.time, shared.figures]}>
              {time}
            </Text>{' '}
            {tripDayName(day, timeZone, now)}
          </Text>
        </View>
        {course && (
          <IconAction
            icon="directions"
            label="Directions to your tee time"
            color={color}
            onPress={() => openDirections(course)}
          />
        )}
      </View>
      <Text style={[styles.course, { color }]}>{courseName}</Text>
      <Fact icon="account-group" color={color}>
        {partnerNames.length > 0 ? `With ${listed(partnerNames)}` : 'On your own'}
      </Fact>
      {leave && leaving && (
        <Fact icon="car" color={color}>
          <Text style={shared.bold}>{leaving}</Text> · {driveText(leave.driveMinutes, leave.estimated)} from{' '}
          {leave.from}
        </Fact>
      )}
      <PillButton icon="golf-tee" tone={dark ? 'primary' : 'tonal'} style={styles.start} {...step} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.card },
  top: { flexDirection: 'row', marginRight: -spacing.sm, marginBottom: -spacing.sm },
  eyebrow: { fontSize: 12, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase', opacity: 0.85 },
  when: { fontSize: 18, fontWeight: '600' },
  time: { fontSize: 36, fontWeight: '700' },
  course: { marginBottom: spacing.xs, fontSize: 17, lineHeight: 22, fontWeight: '600' },
  start: { marginTop: spacing.sm },
});
