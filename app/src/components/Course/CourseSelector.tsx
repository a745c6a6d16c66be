import type { CourseDetail } from '@golf/core/schemas/course';
import type { Point } from '@golf/core/schemas/place';
import { useState, type ReactElement } from 'react';
import SelectorField from '@/components/common/SelectorField';
import { keepCourse } from '@/services/api/courses';
import CourseSearchDialog from './CourseSearchDialog';

interface CourseSelectorProps {
  value: CourseDetail | null;
  onChange: (course: CourseDetail) => void;
  error?: string;
  /** Sorts by distance from here, such as a trip's place, and not from the phone. */
  near?: Point | null;
}

export default function CourseSelector({ value, onChange, error, near }: CourseSelectorProps): ReactElement {
  const [open, setOpen] = useState(false);

  function choose(course: CourseDetail): void {
    keepCourse(course);
    setOpen(false);
    onChange(course);
  }

  return (
    <>
      <SelectorField
        icon="golf"
        label="Course"
        value={value?.name}
        placeholder="Choose a course"
        error={error}
        onPress={() => setOpen(true)}
      />
      {open && <CourseSearchDialog near={near} onChoose={choose} onDismiss={() => setOpen(false)} />}
    </>
  );
}
