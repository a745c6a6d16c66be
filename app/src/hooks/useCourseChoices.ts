import { search, searchText } from '@golf/core/courses/search';
import type { CourseDetail, FoundCourse } from '@golf/core/schemas/course';
import type { Point } from '@golf/core/schemas/place';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { hasStatus } from '@/services/api/client';
import { openedCourses } from '@/services/api/courses';
import { useCourseSearch, useFavouriteCourses, usePlayedCourses } from './useCourseLists';
import { useOnline } from './useOnline';

const MOST_RECENT = 8;
const MOST_SUGGESTED = 15;

interface CourseChoices {
  groups: { title: string; courses: CourseDetail[] }[];
  results: UseInfiniteQueryResult<FoundCourse[]>;
  /** The search cannot be reached, so the groups hold only what is on the phone. */
  offline: boolean;
}

/** What to offer a golfer who is choosing a course, each course once. */
export function useCourseChoices(typed: string, near: Point | null | undefined): CourseChoices {
  const favourites = useFavouriteCourses().data ?? [];
  const played = usePlayedCourses().data ?? [];
  const results = useCourseSearch(typed, near);
  const offline = !useOnline() || hasStatus(results.error ?? results.failureReason, 0);

  const offered = new Set<string>();
  function notYetOffered(courses: CourseDetail[], most = Infinity): CourseDetail[] {
    const fresh: CourseDetail[] = [];
    for (const course of courses) {
      if (offered.has(course.id) || fresh.length === most) continue;
      offered.add(course.id);
      fresh.push(course);
    }
    return fresh;
  }

  function groupsOf(): CourseChoices['groups'] {
    if (typed.trim() && !offline) return [{ title: '', courses: results.data ?? [] }];
    if (typed.trim()) {
      const held = notYetOffered([...favourites, ...played, ...openedCourses()]);
      const entries = held.map((course) => ({
        course,
        text: searchText(course.name, course.town),
        area: searchText(course.region),
      }));
      return [{ title: '', courses: search(entries, typed).map(({ course }) => course) }];
    }
    return [
      { title: 'Favourites', courses: notYetOffered(favourites) },
      { title: 'Recent', courses: notYetOffered([...played, ...openedCourses()], offline ? Infinity : MOST_RECENT) },
      {
        title: near ? 'Nearest' : 'A to Z',
        courses: notYetOffered(offline ? [] : (results.data ?? []), MOST_SUGGESTED),
      },
    ];
  }

  return { groups: groupsOf().filter(({ courses }) => courses.length > 0), results, offline };
}
