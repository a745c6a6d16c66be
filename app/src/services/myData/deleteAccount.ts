import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '@/services/api/client';
import { forgetUploads } from '@/services/photos/uploadList';
import { signOut } from '@/stores/session';

/** Signing out keeps a user's unsent work for their return. Every such record names its owner in its key or value. */
async function forgetOnDevice(userId: string): Promise<void> {
  await forgetUploads(userId);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const owned = stored.filter(([key, value]) => key.includes(userId) || value?.startsWith(`{"userId":"${userId}"`));
  await AsyncStorage.multiRemove(owned.map(([key]) => key));
}

/** Deletes the account on the server, signs out, and clears what this device held for it. */
export async function deleteAccount(userId: string): Promise<void> {
  await api.delete('/me', { timeout: 60_000 });
  await signOut();
  await forgetOnDevice(userId);
}
