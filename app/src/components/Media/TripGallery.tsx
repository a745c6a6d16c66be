import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import EmptyState from '@/components/common/EmptyState';
import Loading from '@/components/common/Loading';
import Muted from '@/components/common/Muted';
import Notice from '@/components/common/Notice';
import PullToRefresh from '@/components/common/PullToRefresh';
import QueryView from '@/components/common/QueryView';
import { useBottomClearance } from '@/components/common/ScreenLayout';
import SectionTitle from '@/components/common/SectionTitle';
import { useAlbum } from '@/hooks/useAlbum';
import { groupShots, type Shot } from '@/services/photos/shots';
import { shared } from '@/styles/shared';
import { spacing } from '@/theme';
import { formatDay } from '@/utils/dates';
import AddMediaButton from './AddMediaButton';
import FailedUploads from './FailedUploads';
import TileRow, { inRows, TILE_GAP } from './TileRow';

interface TripGalleryProps {
  tripId: string;
}

type Row = { key: string; shots: Shot[] } | { key: string; day: string; courses: string };

function rowsOf(shots: Shot[]): Row[] {
  return groupShots(shots, ({ day }) => day).flatMap(({ key: day, shots: ofDay }) => [
    { key: day, day, courses: [...new Set(ofDay.flatMap(({ item }) => item?.courseName ?? []))].join(' · ') },
    // Keyed by place, so that a new photo shifts the tiles along without remounting every row.
    ...inRows(ofDay).map((row, at) => ({ key: `${day} ${at}`, shots: row })),
  ]);
}

/** A trip's photos and videos by day, newest first. It draws, and so fetches, only the rows near the screen. */
export default function TripGallery({ tripId }: TripGalleryProps): ReactElement {
  const album = { tripId };
  const { shots, query } = useAlbum(album);
  const rows = useMemo(() => rowsOf(shots), [shots]);
  const paddingBottom = useBottomClearance();
  const loadMore = (): void => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }));

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if ('shots' in row) return <TileRow shots={row.shots} album={album} />;
    return (
      <View style={styles.day}>
        <SectionTitle>{formatDay(row.day)}</SectionTitle>
        {row.courses ? <Muted numberOfLines={1}>{row.courses}</Muted> : null}
      </View>
    );
  }

  return (
    <FlatList
      tabIndex={0}
      data={rows}
      renderItem={renderRow}
      initialNumToRender={5}
      windowSize={2}
      onEndReached={loadMore}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponent={
        <View style={shared.stack}>
          <AddMediaButton album={album} worded />
          <FailedUploads album={album} />
        </View>
      }
      ListEmptyComponent={
        <View>
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="image-multiple"
                title="No photos yet"
                message="Photos from every round of the trip gather here, with any that you add."
              />
            )}
          </QueryView>
        </View>
      }
      ListFooterComponent={
        query.isFetchNextPageError ? (
          <Notice action={{ label: 'Try again', onPress: loadMore }}>Earlier photos did not load.</Notice>
        ) : query.isFetchingNextPage ? (
          <Loading />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: TILE_GAP },
  day: { paddingBottom: spacing.xs },
});
