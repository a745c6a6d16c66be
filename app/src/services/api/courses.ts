import type { Page } from '@golf/core/schemas/common';
import type { CourseChange, CourseDetail, CourseInput, TeeSet, TeeSetChange } from '@golf/core/schemas/course';
import type { InfiniteData } from '@tanstack/react-query';
import { enqueue } from '@/services/sync/connection';
import { entriesOf } from '@/services/sync/writes';
import { useSync } from '@/stores/sync';
import { newId } from '@/utils/newId';
import { api } from './client';
import { queryClient } from './queryClient';

export const courseKeys = {
  all: ['courses'],
  details: ['courses', 'detail'],
  detail: (courseId: string | undefined) => ['courses', 'detail', courseId],
  lists: ['courses', 'list'],
  favourites: ['courses', 'list', 'favourites'],
  /** Under `rounds`, since a new or deleted round changes it. */
  played: ['rounds', 'courses'],
  search: (params: object) => ['courses', 'list', 'search', params],
} as const;

type CourseList = InfiniteData<Page<CourseDetail>>;

function inList(queryKey: readonly string[]): CourseDetail[] {
  return queryClient.getQueryData<CourseList>(queryKey)?.pages.flatMap((page) => page.items) ?? [];
}

/** The courses that this phone has opened or added, the latest first. */
export function openedCourses(): CourseDetail[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: courseKeys.details })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap((query) => (query.state.data as CourseDetail | undefined) ?? []);
}

/** A favourite or played course, which the phone holds with its tees even if it never opened it. */
export function listedCourse(courseId: string | undefined): CourseDetail | undefined {
  return [...inList(courseKeys.favourites), ...inList(courseKeys.played)].find((course) => course.id === courseId);
}

/** Shows the course everywhere as given, and keeps it on the phone. */
export function keepCourse(course: CourseDetail): void {
  const queryKey = courseKeys.detail(course.id);
  void queryClient.cancelQueries({ queryKey });
  queryClient
    .getQueryCache()
    .build(queryClient, queryClient.defaultQueryOptions({ queryKey, meta: { offline: true } }));
  queryClient.setQueryData(queryKey, course);
  changeInLists(course.id, course);
}

function changeInLists(courseId: string, change: Partial<CourseDetail>): void {
  const changed = (course: CourseDetail): CourseDetail => (course.id === courseId ? { ...course, ...change } : course);
  for (const queryKey of [courseKeys.lists, courseKeys.played]) {
    queryClient.setQueriesData<CourseList>({ queryKey }, (list) =>
      list?.pages.some((page) => page.items.some((course) => course.id === courseId))
        ? { ...list, pages: list.pages.map((page) => ({ ...page, items: page.items.map(changed) })) }
        : undefined,
    );
  }
}

function withTee(course: CourseDetail, id: string, { replacesId, ...card }: TeeSetChange): CourseDetail {
  const tee = { ...card, id, mine: true };
  const isReplaced = (other: TeeSet): boolean => other.id === id || other.id === replacesId;
  const teeSets = course.teeSets.some(isReplaced) ? course.teeSets : [...course.teeSets, tee];
  // A tee and the one that it replaces may both be there, and only the first place is kept.
  return { ...course, teeSets: [...new Set(teeSets.map((other) => (isReplaced(other) ? tee : other)))] };
}

function asAdded({ teeSets = [], ...course }: CourseInput): CourseDetail {
  const blanks = { rating: null, slope: null, strokeIndex: null, yardages: null };
  return {
    ...course,
    town: course.town ?? null,
    lat: course.lat ?? null,
    lng: course.lng ?? null,
    region: null,
    source: 'golfer',
    teeSets: teeSets.map((tee) => ({ ...blanks, ...tee, mine: true })),
    favourite: false,
    mine: true,
    knownPars: null,
  };
}

/** The server's course with this phone's unsent writes on top, so that a refresh never hides one. */
export async function fetchCourse(courseId: string, signal?: AbortSignal): Promise<CourseDetail> {
  const waiting = useSync.getState().entries.filter((entry) => !entry.refusal);
  const unsent = entriesOf(waiting, 'course.create').find(({ write }) => write.course.id === courseId);
  const course = unsent
    ? asAdded(unsent.write.course)
    : (await api.get<CourseDetail>(`/courses/${courseId}`, { signal })).data;
  return entriesOf(waiting, 'tee.save')
    .filter(({ write }) => write.courseId === courseId)
    .reduce((changed, { write }) => withTee(changed, write.teeSetId, write.tee), course);
}

/** Works with no signal. */
export function addCourse(details: CourseChange, card: Omit<TeeSet, 'id'>): CourseDetail {
  const course: CourseInput = {
    ...details,
    id: newId(),
    holes: card.pars.length === 9 ? 9 : 18,
    teeSets: [{ ...card, id: newId() }],
  };
  enqueue({ kind: 'course.create', course }, `Adding ${course.name}`);
  const added = asAdded(course);
  keepCourse(added);
  return added;
}

/** Adds a tee or changes one, also with no signal. A change to someone else's makes a copy that stands in for it. */
export function saveTee(
  course: CourseDetail,
  card: Omit<TeeSet, 'id'>,
  original?: TeeSet,
): { tee: TeeSet; course: CourseDetail } {
  const own = course.teeSets.find((tee) => tee.id === original?.id && tee.mine);
  const teeSetId = own?.id ?? newId();
  const tee = { ...card, replacesId: own ? undefined : original?.id };
  enqueue({ kind: 'tee.save', courseId: course.id, teeSetId, tee }, `${card.name} tee at ${course.name}`);
  const changed = withTee(course, teeSetId, tee);
  keepCourse(changed);
  return { tee: { ...card, id: teeSetId }, course: changed };
}

export async function changeCourse(courseId: string, change: CourseChange): Promise<void> {
  keepCourse((await api.put<CourseDetail>(`/courses/${courseId}`, change)).data);
}

/** The heart changes at once, and changes back if the server does not take it. */
export async function setFavourite(course: CourseDetail, favourite: boolean): Promise<void> {
  const show = (shown: boolean): void => {
    queryClient.setQueryData<CourseDetail>(
      courseKeys.detail(course.id),
      (held) => held && { ...held, favourite: shown },
    );
    changeInLists(course.id, { favourite: shown });
  };
  show(favourite);
  try {
    await api.request({ method: favourite ? 'PUT' : 'DELETE', url: `/courses/${course.id}/favourite` });
  } catch (error) {
    show(!favourite);
    throw error;
  }
  show(favourite);
  void queryClient.invalidateQueries({ queryKey: courseKeys.favourites });
}
