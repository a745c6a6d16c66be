import type { CourseDetail } from '@golf/core/schemas/course';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import IconAction from '@/components/common/IconAction';
import { setFavourite } from '@/services/api/courses';
import { showError } from '@/services/toast';
import { useAppTheme } from '@/theme';

interface FavouriteButtonProps {
  course: CourseDetail;
}

export default function FavouriteButton({ course }: FavouriteButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { mutate } = useMutation({
    mutationFn: (favourite: boolean) => setFavourite(course, favourite),
    // Two quick taps reach the server in order.
    scope: { id: `favourite:${course.id}` },
    onError: showError,
  });
  return (
    <IconAction
      icon={course.favourite ? 'heart' : 'heart-outline'}
      color={course.favourite ? colors.error : colors.onSurfaceVariant}
      label={course.favourite ? `Remove ${course.name} from favourites` : `Save ${course.name} as a favourite`}
      onPress={() => mutate(!course.favourite)}
    />
  );
}
