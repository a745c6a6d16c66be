import type { Trip } from '@golf/core/schemas/trip';
import { useState, type ReactElement } from 'react';
import TripGallery from '@/components/Media/TripGallery';
import SectionTabs from '../SectionTabs';
import FeedList from './FeedList';

interface FeedTabProps {
  trip: Trip;
}

const SECTIONS = [
  { value: 'posts', label: 'Posts' },
  { value: 'photos', label: 'Photos' },
] as const;

export default function FeedTab({ trip }: FeedTabProps): ReactElement {
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('posts');
  return (
    <>
      <SectionTabs sections={SECTIONS} value={section} onChange={setSection} />
      {section === 'posts' ? <FeedList trip={trip} /> : <TripGallery tripId={trip.id} />}
    </>
  );
}
