import type { CourseDetail } from '@golf/core/schemas/course';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { courseKeys, fetchCourse, listedCourse } from '@/services/api/courses';

/** A course with its tees. It is there with no signal if it is a favourite, was played, or was opened before. */
export function useCourse(courseId: string | undefined): UseQueryResult<CourseDetail> {
  return useQuery({
    queryKey: courseKeys.detail(courseId),
    queryFn: courseId ? ({ signal }) => fetchCourse(courseId, signal) : skipToken,
    initialData: () => listedCourse(courseId),
    initialDataUpdatedAt: 0,
    meta: { offline: true },
  });
}
