import type { CourseDetail, FoundCourse, PlayedCourse } from '@golf/core/schemas/course';
import type { Point } from '@golf/core/schemas/place';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { courseKeys } from '@/services/api/courses';
import { roughly } from '@/services/position';
import { usePagedQuery } from './usePagedQuery';
import { useSettled } from './useSettled';

export function useFavouriteCourses(): UseInfiniteQueryResult<CourseDetail[]> {
  return usePagedQuery(courseKeys.favourites, '/courses/favourites', { offline: true });
}

/** The latest played first. */
export function usePlayedCourses(): UseInfiniteQueryResult<PlayedCourse[]> {
  return usePagedQuery(courseKeys.played, '/courses/played', { offline: true });
}

/** The nearest first, or in name order with no position. */
export function useCourseSearch(typed: string, near: Point | null | undefined): UseInfiniteQueryResult<FoundCourse[]> {
  const params = { q: useSettled(typed.trim()), ...roughly(near) };
  return usePagedQuery(courseKeys.search(params), '/courses', { params, keepPrevious: true });
}
