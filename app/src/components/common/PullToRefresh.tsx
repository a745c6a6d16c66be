import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useOnline } from '@/hooks/useOnline';
import { useAppTheme } from '@/theme';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => unknown;
}

/** Spins only for a pull, not for a background refresh. On Android and the web it is handed the list to wrap. */
export default function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps): ReactElement {
  const { colors } = useAppTheme();
  const online = useOnline();
  const [pulled, setPulled] = useState(false);

  function refresh(): void {
    setPulled(true);
    void Promise.allSettled([onRefresh()]).then(() => setPulled(false));
  }

  return <RefreshControl {...props} refreshing={pulled && online} onRefresh={refresh} tintColor={colors.primary} />;
}
