import type { Trip } from '@golf/core/schemas/trip';
import { useState, type ReactElement } from 'react';
import SectionTabs from '../SectionTabs';
import TeeSheetList from '../TeeSheet/TeeSheetList';
import MemberList from './MemberList';

interface GroupTabProps {
  trip: Trip;
  refetch: () => unknown;
}

const SECTIONS = [
  { value: 'players', label: 'Players' },
  { value: 'foursomes', label: 'Foursomes' },
] as const;

export default function GroupTab(props: GroupTabProps): ReactElement {
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('players');
  return (
    <>
      <SectionTabs sections={SECTIONS} value={section} onChange={setSection} />
      {section === 'players' ? <MemberList {...props} /> : <TeeSheetList {...props} />}
    </>
  );
}
