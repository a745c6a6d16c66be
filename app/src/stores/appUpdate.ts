import { create } from 'zustand';

/** `install` is set while a new version of the web app is ready. */
export const useAppUpdate = create<{ install: (() => void) | null }>(() => ({ install: null }));
