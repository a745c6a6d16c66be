import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { readPosition, type Position } from '@/services/position';

export const POSITION_KEY = ['position'];

export interface PositionState {
  /** Undefined until the phone has answered. */
  position: Position | undefined;
  /** Asks for the permission if need be, and takes a fresh fix. */
  ask: () => Promise<Position>;
  asking: boolean;
}

/** The phone's position where it is already allowed. It is read again when the app comes back from the settings. */
export function usePosition(): PositionState {
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: POSITION_KEY,
    queryFn: () => readPosition({ ask: false }),
    networkMode: 'always',
    staleTime: 0,
  });
  const asking = useMutation({
    mutationFn: () => readPosition({ ask: true }),
    onSuccess: async (position) => {
      await queryClient.cancelQueries({ queryKey: POSITION_KEY });
      queryClient.setQueryData(POSITION_KEY, position);
    },
  });
  return { position: data, ask: asking.mutateAsync, asking: asking.isPending };
}
