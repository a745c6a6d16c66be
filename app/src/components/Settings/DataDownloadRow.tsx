import type { ReactElement } from 'react';
import ListRow from '@/components/common/ListRow';
import { useAction } from '@/hooks/useAction';
import { withArchive } from '@/services/myData/archive';
import { shareFile } from '@/services/storage/shareFile';
import { today } from '@/utils/dates';

export default function DataDownloadRow(): ReactElement {
  const download = useAction(() =>
    withArchive((uri) => shareFile({ name: `golf-data-${today()}.zip`, mimeType: 'application/zip', uri })),
  );
  return (
    <ListRow
      icon="download-outline"
      title="Download my data"
      detail={download.isPending ? 'Downloading…' : 'A ZIP of your records, photos and videos'}
      onPress={() => download.isPending || download.mutate()}
    />
  );
}
