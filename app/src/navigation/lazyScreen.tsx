import { useEffect, type ComponentType, type ReactElement } from 'react';
import { create } from 'zustand';
import QueryView from '@/components/common/QueryView';
import ScreenLayout from '@/components/common/ScreenLayout';
import { useOnline } from '@/hooks/useOnline';
import type { lazyScreens } from '@/screens/lazyScreens';

type LazyScreens = typeof lazyScreens;

const useChunk = create<{ data: LazyScreens | undefined; error: Error | null }>(() => ({
  data: undefined,
  error: null,
}));

/** Fetches the screens that are outside the entry bundle. A failure can be tried again. */
export async function loadLazyScreens(): Promise<void> {
  try {
    useChunk.setState({ data: (await import('@/screens/lazyScreens')).lazyScreens, error: null });
  } catch (cause) {
    useChunk.setState({ error: new Error('Check your connection and try again.', { cause }) });
  }
}

/** Stands for a screen of the lazy chunk. It does not suspend, as React holds a suspended screen back for 300 ms. */
export function lazyScreen(name: keyof LazyScreens): ComponentType<object> {
  return function LazyScreen(props: object): ReactElement {
    const chunk = useChunk();
    const online = useOnline();
    const Screen = chunk.data?.[name] as ComponentType<object> | undefined;

    useEffect(() => {
      if (!Screen) void loadLazyScreens();
    }, [Screen, online]);

    if (Screen) return <Screen {...props} />;
    return (
      <ScreenLayout title="">
        <QueryView query={{ ...chunk, refetch: loadLazyScreens }}>{() => null}</QueryView>
      </ScreenLayout>
    );
  };
}
