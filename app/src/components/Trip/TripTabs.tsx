import type { Trip } from '@golf/core/schemas/trip';
import { tripClock } from '@golf/core/trips/localTime';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import ScreenLayout from '@/components/common/ScreenLayout';
import ScrollBody from '@/components/common/ScrollBody';
import SegmentedHeader, { type Segment } from '@/components/common/SegmentedHeader';
import PlannerTab from '@/components/Place/PlannerTab';
import { useLivePosts } from '@/hooks/useLiveTrip';
import { useOfferNextStep } from '@/hooks/useNextStep';
import { useNextTeeTime } from '@/hooks/useNextTeeTime';
import type { TripTab } from '@/navigation/routes/trip';
import { moveHost } from '@/services/rounds/roundActions';
import { useMe } from '@/stores/session';
import { formatDay, formatDayRange } from '@/utils/dates';
import { isOrganiser } from '@/utils/tripPlan';
import FeedTab from './Feed/FeedTab';
import GroupTab from './Group/GroupTab';
import JoinLinkDialog from './Group/JoinLinkDialog';
import ItineraryTab from './Itinerary/ItineraryTab';
import NextTeeTimeCard from './NextTeeTimeCard';
import OfflineCopy from './OfflineCopy';
import RoundsTab from './Results/RoundsTab';
import TripMenu from './TripMenu';

interface TripTabsProps {
  trip: Trip;
  refetch: () => unknown;
  tab: TripTab | undefined;
  onTab: (tab: TripTab) => void;
}

const TABS: Segment<TripTab>[] = [
  { value: 'itinerary', label: 'Itinerary', icon: 'calendar-text-outline' },
  { value: 'group', label: 'Group', icon: 'account-group-outline' },
  { value: 'rounds', label: 'Rounds', icon: 'trophy-outline' },
  { value: 'feed', label: 'Feed', icon: 'message-text-outline' },
  { value: 'planner', label: 'Planner', icon: 'lightbulb-on-outline' },
];

/** A trip as those on it see it. */
export default function TripTabs({ trip, refetch, tab: wanted, onTab }: TripTabsProps): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const [dialog, setDialog] = useState<'menu' | 'link' | 'early' | null>(null);
  const tab = TABS.find(({ value }) => value === wanted)?.value ?? 'itinerary';
  const teeTime = useNextTeeTime(trip);
  const close = (): void => setDialog(null);

  function openCard(): void {
    if (!teeTime) return;
    if (teeTime.status === 'draft') moveHost({ id: teeTime.roundId, courseName: teeTime.courseName }, me.id);
    navigation.navigate('Scorecard', { roundId: teeTime.roundId });
  }

  function startGroup(): void {
    // A start fixes the group's players, so a stray tap on an earlier day must not make one.
    if (teeTime && teeTime.day > tripClock(Date.now(), trip.timeZone).day) setDialog('early');
    else openCard();
  }

  const step =
    teeTime &&
    (teeTime.status === 'draft'
      ? { label: 'Start my group', onPress: startGroup }
      : { label: 'Enter scores', onPress: openCard });
  // Once the group is out, the centre button's own steps take over, up to locking the round.
  useOfferNextStep(teeTime?.status === 'draft' ? step : null);
  useLivePosts(trip.id);

  return (
    <ScreenLayout
      title={trip.name}
      subtitle={`${formatDayRange(trip.startDate, trip.endDate)} · ${trip.locationName}`}
      tab="Trips"
      actions={[
        isOrganiser(trip) && { icon: 'share-variant', label: 'Share a join link', onPress: () => setDialog('link') },
        { icon: 'dots-vertical', label: 'Trip options', onPress: () => setDialog('menu') },
      ]}
      pinned={<SegmentedHeader segments={TABS} value={tab} onChange={onTab} />}
    >
      {tab === 'itinerary' && (
        <ItineraryTab
          trip={trip}
          refetch={refetch}
          lead={teeTime && step && <NextTeeTimeCard teeTime={teeTime} timeZone={trip.timeZone} step={step} />}
        />
      )}
      {tab === 'group' && <GroupTab trip={trip} refetch={refetch} />}
      {tab === 'rounds' && <RoundsTab trip={trip} />}
      {tab === 'feed' && <FeedTab trip={trip} />}
      {tab === 'planner' && (
        <ScrollBody>
          <PlannerTab
            trip={trip}
            onAdd={
              isOrganiser(trip)
                ? (suggestion) => navigation.navigate('ItineraryItem', { tripId: trip.id, ...suggestion })
                : undefined
            }
          />
        </ScrollBody>
      )}
      <OfflineCopy tripId={trip.id} />
      {dialog === 'menu' && <TripMenu trip={trip} onDismiss={close} />}
      {dialog === 'link' && <JoinLinkDialog trip={trip} onDismiss={close} />}
      {dialog === 'early' && teeTime && (
        <ConfirmDialog
          visible
          title="Start this round early?"
          message={`Your tee time is ${formatDay(teeTime.day)} at ${teeTime.time}. Once it has started, the organiser cannot redraw your group.`}
          confirmLabel="Start now"
          onConfirm={openCard}
          onDismiss={close}
        />
      )}
    </ScreenLayout>
  );
}
