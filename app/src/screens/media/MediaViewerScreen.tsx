import type { ReactElement } from 'react';
import EmptyState from '@/components/common/EmptyState';
import Loading from '@/components/common/Loading';
import QueryView from '@/components/common/QueryView';
import ShotViewer, { type ShotViewerProps } from '@/components/Media/ShotViewer';
import { useAlbum, usePendingShots } from '@/hooks/useAlbum';
import { useMorePages } from '@/hooks/useMorePages';
import type { ScreenProps } from '@/navigation/types';
import type { Album } from '@/stores/uploads';

type Shown = Pick<ShotViewerProps, 'mediaId' | 'onShow'>;

/** The next page is fetched this many swipes before it is needed. */
const LOOK_AHEAD = 5;

const notFound = <EmptyState icon="image-off-outline" title="Not found" message="It may have been deleted." />;

function AlbumViewer({ album, ...shown }: Shown & { album: Album }): ReactElement {
  const { shots, query } = useAlbum(album);
  const index = shots.findIndex(({ id }) => id === shown.mediaId);
  useMorePages(query, index < 0 || index >= shots.length - LOOK_AHEAD);
  return (
    <ShotViewer shots={shots} more={query.hasNextPage} {...shown}>
      <QueryView query={query}>{() => (query.isFetching ? <Loading /> : notFound)}</QueryView>
    </ShotViewer>
  );
}

function UnsentViewer(shown: Shown): ReactElement {
  return (
    <ShotViewer shots={usePendingShots()} {...shown}>
      {notFound}
    </ShotViewer>
  );
}

export default function MediaViewerScreen({ route, navigation }: ScreenProps<'MediaViewer'>): ReactElement {
  const { mediaId, roundId, tripId } = route.params;
  const shown = { mediaId, onShow: (id: string) => navigation.setParams({ mediaId: id }) };
  if (roundId) return <AlbumViewer album={{ roundId }} {...shown} />;
  return tripId ? <AlbumViewer album={{ tripId }} {...shown} /> : <UnsentViewer {...shown} />;
}
