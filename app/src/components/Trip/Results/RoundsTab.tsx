import type { Trip } from '@golf/core/schemas/trip';
import { useState, type ReactElement } from 'react';
import { isOrganiser } from '@/utils/tripPlan';
import SectionTabs from '../SectionTabs';
import GroupCards from './GroupCards';
import Standings, { type ResultsSection } from './Standings';

interface RoundsTabProps {
  trip: Trip;
}

const SECTIONS = [
  { value: 'leaderboard', label: 'Leaderboard' },
  { value: 'cup', label: 'Cup' },
  { value: 'cards', label: 'Cards' },
  { value: 'settlement', label: 'Settlement' },
] as const;

export default function RoundsTab({ trip }: RoundsTabProps): ReactElement {
  const [chosen, setSection] = useState<ResultsSection | 'cards'>('leaderboard');
  const sections = SECTIONS.filter(({ value }) => value !== 'cup' || trip.cupTeamNames || isOrganiser(trip));
  // The organiser may end the cup while a member is looking at it.
  const section = sections.some(({ value }) => value === chosen) ? chosen : 'leaderboard';
  return (
    <>
      <SectionTabs sections={sections} value={section} onChange={setSection} />
      {section === 'cards' ? <GroupCards trip={trip} /> : <Standings key={section} trip={trip} section={section} />}
    </>
  );
}
