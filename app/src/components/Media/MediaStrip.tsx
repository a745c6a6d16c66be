import type { MediaItem } from '@golf/core/schemas/media';
import type { ReactElement } from 'react';
import { shotOf } from '@/services/photos/shots';
import type { Album } from '@/stores/uploads';
import MediaTile from './MediaTile';
import TileRow, { COLUMNS } from './TileRow';

interface MediaStripProps {
  items: MediaItem[];
  album: Album;
}

/** One row of thumbnails for the feed. One that is alone takes the whole width. */
export default function MediaStrip({ items, album }: MediaStripProps): ReactElement {
  const shots = items.map(shotOf);
  if (shots.length === 1) return <MediaTile shot={shots[0]!} album={album} wide />;
  return <TileRow shots={shots} album={album} columns={Math.min(shots.length, COLUMNS)} />;
}
