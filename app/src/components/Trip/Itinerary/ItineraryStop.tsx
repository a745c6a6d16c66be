import type { Trip } from '@golf/core/schemas/trip';
import { counted } from '@golf/core/scoring/format';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shared } from '@/styles/shared';
import { isOrganiser, roundName, type Stop } from '@/utils/tripPlan';
import GroupLines from '../TeeSheet/GroupLines';
import DriveLeg from './DriveLeg';
import StopCard from './StopCard';

interface ItineraryStopProps {
  trip: Trip;
  stop: Stop;
}

/** More groups than this would push the rest of the day off the screen, so only the viewer's own is shown. */
const GROUPS_SHOWN = 4;

function ItineraryStop({ trip, stop }: ItineraryStopProps): ReactElement {
  const navigation = useNavigation();
  const [item] = stop;
  const sheet = trip.teeSheets.find(({ id }) => id === item.teeSheetId);
  const groups = sheet?.groups.filter((group) => stop.some(({ id }) => id === group.id)) ?? [];
  const mine = groups.filter(({ memberIds }) => memberIds.some((id) => id === trip.myMemberId));
  const earlier = trip.items.slice(0, trip.items.indexOf(item));
  const from = earlier.findLast(({ lat }) => lat !== null);
  const startsAbove = from === earlier.at(-1) && from?.day === item.day;
  const edit = (): void => navigation.navigate('ItineraryItem', { tripId: trip.id, itemId: item.id });

  return (
    <View style={shared.stack}>
      <DriveLeg to={item} from={startsAbove ? undefined : from?.placeName || from?.title} />
      {sheet ? (
        <StopCard
          item={{ ...item, title: sheet.courseName }}
          detail={`${roundName(trip, sheet.id)} · ${counted(groups.length, 'group')}`}
          onPress={() => navigation.navigate('Foursomes', { tripId: trip.id, sheetId: sheet.id })}
        >
          <GroupLines trip={trip} groups={groups.length > GROUPS_SHOWN ? mine : groups} />
        </StopCard>
      ) : (
        <StopCard item={item} notes={item.notes} onPress={isOrganiser(trip) ? edit : undefined} />
      )}
    </View>
  );
}

export default memo(ItineraryStop);
