import { create } from 'zustand';
import { EMPTY_SYNC_STATE, type SyncState } from '@/services/sync/state';

/** The signed-in user's rounds and queue. Only services/sync changes it. */
export const useSync = create<SyncState>(() => EMPTY_SYNC_STATE);
