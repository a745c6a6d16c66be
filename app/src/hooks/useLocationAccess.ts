import { useQuery } from '@tanstack/react-query';
import { queryClient } from '@/services/api/queryClient';
import { askForLocation, readLocationAccess, type LocationAccess } from '@/services/gps/permission';
import { POSITION_KEY } from './usePosition';

const queryKey = ['locationAccess'];

async function ask(): Promise<LocationAccess> {
  const access = await askForLocation();
  queryClient.setQueryData(queryKey, access);
  // The Courses tab may be open behind this screen, still sorted by name.
  void queryClient.invalidateQueries({ queryKey: POSITION_KEY });
  return access;
}

/** Read again whenever the app comes to the front, which it does on the way back from the system's settings. */
export function useLocationAccess(): { access: LocationAccess | undefined; ask: typeof ask } {
  const { data } = useQuery({ queryKey, queryFn: readLocationAccess, staleTime: 0, networkMode: 'always' });
  return { access: data, ask };
}
