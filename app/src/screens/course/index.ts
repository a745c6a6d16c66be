import type { CourseParams } from '@/navigation/routes/course';
import type { Screens } from '@/navigation/types';
import CourseScreen from './CourseScreen';
import CoursesScreen from './CoursesScreen';
import MapScreen from './MapScreen';

export const courseScreens: Screens<keyof CourseParams | 'Courses'> = {
  Courses: CoursesScreen,
  Course: CourseScreen,
  Map: MapScreen,
};
