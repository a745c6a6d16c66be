import type { GroupInput } from '@golf/core/schemas/tripItinerary';
import { slotTime } from '@golf/core/trips/localTime';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import CheckRow from '@/components/common/CheckRow';
import TimeField from '@/components/common/TimeField';
import Fact from '../Fact';
import { fields } from '../fieldStyles';

interface GroupTimesProps {
  firstTime: string;
  intervalMinutes: number;
  groups: GroupInput[];
  errors: Record<string, string | undefined>;
  onChange: (groups: GroupInput[]) => void;
}

/** The slot that each group gets, and its own time where the course gave uneven ones. */
export default function GroupTimes({
  firstTime,
  intervalMinutes,
  groups,
  errors,
  onChange,
}: GroupTimesProps): ReactElement {
  const [uneven, setUneven] = useState(() => groups.some(({ time }) => time !== undefined));
  const timeOf = ({ time }: GroupInput, at: number): string => time ?? slotTime(firstTime, intervalMinutes, at) ?? '';

  function toggle(on: boolean): void {
    setUneven(on);
    if (!on) onChange(groups.map(({ time, ...group }) => group));
  }

  return (
    <>
      {!uneven && (
        <Fact icon="clock-outline">Groups go out at {groups.map(timeOf).filter(Boolean).join(', ') || '…'}</Fact>
      )}
      {groups.length > 1 && <CheckRow label="Give each group its own time" checked={uneven} onChange={toggle} />}
      {uneven && (
        <View style={fields.line}>
          {groups.map((group, at) => (
            <TimeField
              key={group.id}
              label={`Group ${at + 1}`}
              value={timeOf(group, at)}
              error={errors[`groups.${at}.time`]}
              style={fields.half}
              onChange={(time) => onChange(groups.map((other) => (other === group ? { ...group, time } : other)))}
            />
          ))}
        </View>
      )}
    </>
  );
}
