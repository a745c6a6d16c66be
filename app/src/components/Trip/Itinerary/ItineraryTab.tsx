import type { Trip } from '@golf/core/schemas/trip';
import { counted } from '@golf/core/scoring/format';
import { itineraryDays, type ItineraryDay } from '@golf/core/trips/itinerary';
import { tripClock } from '@golf/core/trips/localTime';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Muted from '@/components/common/Muted';
import Notice from '@/components/common/Notice';
import PagedList from '@/components/common/PagedList';
import PillButton from '@/components/common/PillButton';
import type { Loadable } from '@/components/common/QueryView';
import MediaHero, { SLIM_RATIO } from '@/components/Media/MediaHero';
import { useFirstPaintDone } from '@/hooks/useFirstPaintDone';
import { useNow } from '@/hooks/useNow';
import { radius, useAppTheme } from '@/theme';
import { localTime } from '@/utils/dates';
import { isOrganiser, stopsOf, type Stop } from '@/utils/tripPlan';
import { zoneCity } from '@/utils/tripText';
import SetupChecklist from '../SetupChecklist';
import DayHeading from './DayHeading';
import ItineraryStop from './ItineraryStop';

interface ItineraryTabProps {
  trip: Trip;
  refetch: Loadable<Trip>['refetch'];
  /** The viewer's next tee time, which leads the page. */
  lead: ReactNode;
}

/** The first frame holds the next tee time and the day's heading. The cover and the day's items follow it. */
const FIRST_ROWS = 1;

type Row = { id: string; plan: ItineraryDay } | { id: string; stop: Stop };

function rowsOf(plan: ItineraryDay): Row[] {
  return [{ id: plan.day, plan }, ...stopsOf(plan.items).map((stop) => ({ id: stop[0].id, stop }))];
}

export default function ItineraryTab({ trip, refetch, lead }: ItineraryTabProps): ReactElement {
  const { colors } = useAppTheme();
  const now = useNow();
  const painted = useFirstPaintDone();
  const [showEarlier, setShowEarlier] = useState(false);
  const clock = tripClock(now, trip.timeZone);
  const days = useMemo(() => itineraryDays(trip), [trip]);
  // While the trip is under way, it opens on today.
  const folded = showEarlier || clock.day > trip.endDate ? 0 : days.filter(({ day }) => day < clock.day).length;
  const rows = useMemo(() => days.slice(folded).flatMap(rowsOf), [days, folded]);
  const roadTimes = trip.items.some(({ driveMinutes, driveEstimated }) => driveMinutes && !driveEstimated);

  return (
    <PagedList
      query={{ data: painted ? rows : rows.slice(0, FIRST_ROWS), error: null, refetch }}
      empty={{ title: 'Nothing planned yet' }}
      header={
        <>
          {lead}
          {painted ? (
            <MediaHero album={{ tripId: trip.id }} canAdd slim={Boolean(lead)} />
          ) : (
            <View style={[styles.heroSpace, { backgroundColor: colors.primaryContainer }]} />
          )}
          {isOrganiser(trip) && clock.day <= trip.endDate && <SetupChecklist trip={trip} />}
          {clock.time !== localTime(new Date(now)) && (
            <Notice icon="clock-outline">
              Times are {zoneCity(trip.timeZone)} time, where it is now {clock.time}.
            </Notice>
          )}
          {trip.routingDown && (
            <Notice icon="cloud-off-outline">Road times are offline, so drives are estimated from the distance.</Notice>
          )}
          {folded > 0 && (
            <PillButton
              label={`Show ${counted(folded, 'earlier day')}`}
              icon="history"
              tone="plain"
              onPress={() => setShowEarlier(true)}
            />
          )}
        </>
      }
      renderItem={(row) =>
        'plan' in row ? (
          <DayHeading trip={trip} plan={row.plan} isToday={row.plan.day === clock.day} />
        ) : (
          <ItineraryStop trip={trip} stop={row.stop} />
        )
      }
      after={roadTimes && <Muted>Driving times © OpenStreetMap contributors</Muted>}
    />
  );
}

const styles = StyleSheet.create({ heroSpace: { width: '100%', aspectRatio: SLIM_RATIO, borderRadius: radius.card } });
