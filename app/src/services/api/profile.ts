import type { Me, ProfileChange } from '@golf/core/schemas/account';
import { setUser } from '@/stores/session';
import { api } from './client';
import { queryClient } from './queryClient';

export async function changeProfile(change: ProfileChange): Promise<void> {
  const { data } = await api.patch<Me>('/me', change);
  // A read that set out before the change must not land on top of it.
  await queryClient.cancelQueries({ queryKey: ['me'], exact: true });
  await setUser(data);
  void queryClient.invalidateQueries();
}
