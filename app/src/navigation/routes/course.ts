import type { Paths } from './paths';

export type CourseParams = {
  Course: { courseId: string };
  Map: undefined;
};

export const coursePaths: Paths<CourseParams> = {
  Course: 'course/:courseId',
  Map: 'map',
};
