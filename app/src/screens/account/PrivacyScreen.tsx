import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native-paper';
import DetailLayout from '@/components/common/DetailLayout';
import SectionTitle from '@/components/common/SectionTitle';
import { serverUrl } from '@/services/api/client';

const SECTIONS = [
  ['Your data is not sold', 'It is not used for advertising either. The app has no adverts and no analytics.'],
  [
    'What is kept',
    `Your name, country and settings, your friends, and the rounds, trips, posts, photos, videos and activities that you add. They are kept on the server at ${serverUrl}, and whoever runs it can reach them.`,
  ],
  [
    'Who sees it',
    'Rounds, trips and activities start private, which means only those in them. You can show each to friends, or to anyone signed in. Anyone signed in can find your name and country, unless you block them.',
  ],
  [
    'Your location',
    'It is read only to sort or place courses, and while you track an activity. An activity’s path is never shown to anyone else. Photos and videos are stored without the place where they were taken.',
  ],
  [
    'Other services',
    'Whoever runs the server may connect a sign-in provider, place search, driving times, a trip planner, file storage and Mapbox maps. Each gets only what its job needs. If Bugsnag is connected, a crash report holds the kind of error, where in the code it happened and the phone’s model, with no name or account.',
  ],
  [
    'Taking it away',
    'Settings lets you download all your data, and delete your account. Your name and profile go at once, and your records and media within 30 days. In other people’s rounds you become “Former player”.',
  ],
];

export default function PrivacyScreen(): ReactElement {
  return (
    <DetailLayout title="Privacy">
      {SECTIONS.map(([title, text]) => (
        <Fragment key={title}>
          <SectionTitle>{title}</SectionTitle>
          <Text variant="bodyLarge">{text}</Text>
        </Fragment>
      ))}
    </DetailLayout>
  );
}
