import type { CourseDetail } from '@golf/core/schemas/course';
import type { Point } from '@golf/core/schemas/place';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import Muted from '@/components/common/Muted';
import { useMe } from '@/stores/session';
import { shared } from '@/styles/shared';
import { spacing } from '@/theme';
import { describeWhere } from '@/utils/courseText';
import FavouriteButton from './FavouriteButton';

interface CourseCardProps {
  course: CourseDetail;
  from?: Point | null;
  note?: string;
}

function CourseCard({ course, from, note }: CourseCardProps): ReactElement {
  const navigation = useNavigation();
  const { units } = useMe();
  const where = describeWhere(course, from, units);
  return (
    <Card style={styles.card}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Course', { courseId: course.id })}
        style={({ pressed }) => [shared.grow, styles.body, pressed && shared.pressed]}
      >
        <Text role="heading" aria-level={2} variant="titleMedium" style={shared.bold}>
          {course.name}
        </Text>
        {where ? <Muted>{where}</Muted> : null}
        {note ? <Muted>{note}</Muted> : null}
      </Pressable>
      <FavouriteButton course={course} />
    </Card>
  );
}

export default memo(CourseCard);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.sm, gap: 0 },
  body: { paddingVertical: spacing.md, paddingLeft: spacing.lg },
});
