import type { MediaItem } from '@golf/core/schemas/media';
import type { ReactElement } from 'react';
import { shotOf } from '@/services/photos/shots';
import type { Album } from '@/stores/uploads';
import TileRow, { COLUMNS } from './TileRow';

interface MediaStripProps {
  items: MediaItem[];
  album: Album;
}

/** One row of thumbnails for the feed, larger where there are few. */
export default function MediaStrip({ items, album }: MediaStripProps): ReactElement {
  return <TileRow shots={items.map(shotOf)} album={album} columns={items.length <= 2 ? 2 : COLUMNS} />;
}
