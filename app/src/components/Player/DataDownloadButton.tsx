import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import ListRow from '@/components/common/ListRow';
import { withArchive } from '@/services/myData/archive';
import { shareFile } from '@/services/storage/shareFile';
import { showError } from '@/services/toast';
import { today } from '@/utils/dates';

export default function DataDownloadButton(): ReactElement {
  const download = useMutation({
    mutationFn: () =>
      withArchive((uri) => shareFile({ name: `golf-data-${today()}.zip`, mimeType: 'application/zip', uri })),
    onError: (error) => showError(error),
  });
  return (
    <ListRow
      icon="download-outline"
      title="Download my data"
      detail={download.isPending ? 'Downloading…' : 'A ZIP of your records, photos and videos'}
      onPress={() => download.isPending || download.mutate()}
    />
  );
}
