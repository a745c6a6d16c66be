import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '@/components/common/EmptyState';
import Notice from '@/components/common/Notice';
import PillButton from '@/components/common/PillButton';
import QueryView from '@/components/common/QueryView';
import RoundCard from '@/components/common/RoundCard';
import ScreenLayout from '@/components/common/ScreenLayout';
import ScrollBody from '@/components/common/ScrollBody';
import SectionTitle from '@/components/common/SectionTitle';
import LiveRoundCard from '@/components/Home/LiveRoundCard';
import OfflineStock from '@/components/Home/OfflineStock';
import FailedUploadsNotice from '@/components/Media/FailedUploadsNotice';
import SeasonCard from '@/components/Player/SeasonCard';
import RefusedWrites from '@/components/Sync/RefusedWrites';
import UpcomingTrips from '@/components/Trip/UpcomingTrips';
import { useRoundList } from '@/hooks/useRoundList';
import type { ScreenProps } from '@/navigation/types';
import { queryClient } from '@/services/api/queryClient';
import { useAppUpdate } from '@/stores/appUpdate';
import { useTracking } from '@/stores/tracking';
import { shared } from '@/styles/shared';

const RECENT_RECAPS = 3;
const LIVE_ROUNDS = 3;

export default function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const rounds = useRoundList();
  const install = useAppUpdate((update) => update.install);
  const tracking = useTracking(({ outing }) => outing !== null);
  const live = rounds.data?.filter(({ status }) => status === 'in_progress').slice(0, LIVE_ROUNDS) ?? [];
  const recaps = rounds.data?.filter(({ status }) => status === 'locked').slice(0, RECENT_RECAPS) ?? [];

  return (
    <ScreenLayout
      title="Home"
      actions={[
        { icon: 'account-multiple-outline', label: 'Friends', onPress: () => navigation.navigate('Friends') },
        { icon: 'cog-outline', label: 'Settings', onPress: () => navigation.navigate('Settings') },
      ]}
    >
      <ScrollBody onRefresh={() => queryClient.invalidateQueries()}>
        {install && (
          <Notice icon="update" action={{ label: 'Update', onPress: install }}>
            A new version is ready.
          </Notice>
        )}
        {tracking && (
          <Notice icon="crosshairs-gps" action={{ label: 'Open', onPress: () => navigation.navigate('TrackActivity') }}>
            An activity is being tracked.
          </Notice>
        )}
        <RefusedWrites />
        <FailedUploadsNotice />
        <OfflineStock />
        {live.map((round) => (
          <LiveRoundCard key={round.id} round={round} />
        ))}
        <View style={shared.wrap}>
          <PillButton
            label="New round"
            icon="plus"
            style={styles.start}
            onPress={() => navigation.navigate('NewRound')}
          />
          <PillButton
            label="New trip"
            icon="plus"
            tone="tonal"
            style={styles.start}
            onPress={() => navigation.navigate('NewTrip')}
          />
        </View>
        <UpcomingTrips />
        {recaps.length > 0 && <SeasonCard />}
        <QueryView query={rounds}>
          {(all) =>
            all.length === 0 ? (
              <EmptyState
                title="No rounds yet — start your first"
                message="Pick a course and your group. Totals and side games add themselves up."
              />
            ) : (
              <>
                <SectionTitle action={{ label: 'All rounds', onPress: () => navigation.navigate('RoundList') }}>
                  Recent recaps
                </SectionTitle>
                {recaps.length === 0 && <Notice icon="flag-checkered">Lock a round to get its recap.</Notice>}
                {recaps.map((round) => (
                  <RoundCard key={round.id} round={round} />
                ))}
              </>
            )
          }
        </QueryView>
      </ScrollBody>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ start: { flexGrow: 1, paddingHorizontal: 16 } });
