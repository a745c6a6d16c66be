import type { Me, ProfileChange } from '@golf/core/schemas/account';
import { setUser, signOut } from '@/stores/session';
import { api } from './client';
import { queryClient } from './queryClient';

export async function changeProfile(change: ProfileChange): Promise<void> {
  const { data } = await api.patch<Me>('/me', change);
  // A read that set out before the change must not land on top of it.
  await queryClient.cancelQueries({ queryKey: ['me'], exact: true });
  await setUser(data);
  void queryClient.invalidateQueries();
}

/** Unlike a plain sign-out, it fails with no signal, since the other devices would stay signed in. */
export async function signOutEverywhere(): Promise<void> {
  await api.delete('/auth/sessions');
  await signOut();
}
