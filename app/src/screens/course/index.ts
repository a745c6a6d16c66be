import type { CourseParams } from '@/navigation/routes/course';
import type { Screens } from '@/navigation/types';

export const courseScreens: Screens<keyof CourseParams | 'Courses'> = {};
