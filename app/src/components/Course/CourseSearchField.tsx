import type { ReactElement } from 'react';
import TextField from '@/components/common/TextField';

interface CourseSearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export default function CourseSearchField(props: CourseSearchFieldProps): ReactElement {
  return (
    <TextField hideLabel placeholder="Course or town" icon="magnify" autoCorrect={false} maxLength={120} {...props} />
  );
}
