import { create } from 'zustand';
import { useSession } from './session';

/** What is typed in each trip's feed and not yet posted, by trip id, so that a look at another tab loses nothing. */
export const usePostDrafts = create<Record<string, string | undefined>>(() => ({}));

useSession.subscribe((session, before) => {
  if (session.user?.id !== before.user?.id) usePostDrafts.setState({}, true);
});
