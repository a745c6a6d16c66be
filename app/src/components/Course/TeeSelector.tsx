import type { CourseDetail, TeeSet } from '@golf/core/schemas/course';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ChoiceChip from '@/components/common/ChoiceChip';
import Field from '@/components/common/Field';
import Muted from '@/components/common/Muted';
import PillButton from '@/components/common/PillButton';
import { useMe } from '@/stores/session';
import { shared } from '@/styles/shared';
import { describeTee } from '@/utils/courseText';
import TeeDialog from './TeeDialog';

interface TeeSelectorProps {
  course: CourseDetail;
  value: string | null;
  /** `course` holds the tee, which may be new. */
  onChange: (tee: TeeSet, course: CourseDetail) => void;
  label?: string;
  error?: string;
  /** Offers only the choice, with no adding or editing. */
  readOnly?: boolean;
}

export default function TeeSelector({
  course,
  value,
  onChange,
  label = 'Tee',
  error,
  readOnly,
}: TeeSelectorProps): ReactElement {
  const { units } = useMe();
  const [editing, setEditing] = useState<{ tee?: TeeSet } | null>(null);
  const chosen = course.teeSets.find((tee) => tee.id === value);
  const hasTees = course.teeSets.length > 0;

  return (
    <Field label={label} error={error}>
      {!hasTees && <Muted>This course has no card yet. Copy the pars from the printed one, a tap a hole.</Muted>}
      <View role={hasTees ? 'radiogroup' : undefined} aria-label={hasTees ? label : undefined} style={shared.wrap}>
        {course.teeSets.map((tee) => (
          <ChoiceChip
            key={tee.id}
            exclusive
            label={tee.name}
            chosen={tee === chosen}
            onPress={() => onChange(tee, course)}
          />
        ))}
        {!readOnly && (
          <PillButton
            icon="plus"
            tone={hasTees ? 'plain' : 'tonal'}
            label={hasTees ? 'Add a tee' : 'Add the card'}
            onPress={() => setEditing({})}
          />
        )}
      </View>
      {chosen && (
        <View style={shared.wrap}>
          <Muted style={shared.beside}>{describeTee(chosen, units)}</Muted>
          {!readOnly && <PillButton tone="plain" label="Edit tee" onPress={() => setEditing({ tee: chosen })} />}
        </View>
      )}
      {editing && <TeeDialog course={course} tee={editing.tee} onSaved={onChange} onDismiss={() => setEditing(null)} />}
    </Field>
  );
}
