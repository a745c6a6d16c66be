import { counted } from '@golf/core/scoring/format';
import { useState, type ReactElement } from 'react';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import ListRow from '@/components/common/ListRow';
import { signOutEverywhere } from '@/services/api/profile';
import { signOut } from '@/stores/session';
import { useSync } from '@/stores/sync';
import { useTracking } from '@/stores/tracking';

/** Signing out of this device alone asks first only where something is unsent or would be lost. */
export default function SignOutRows(): ReactElement {
  const [asking, setAsking] = useState<'here' | 'everywhere' | null>(null);
  const unsent = useSync(({ entries }) => entries.filter(({ refusal }) => !refusal).length);
  const tracking = useTracking(({ outing }) => outing !== null);
  const warnings = [
    unsent > 0 && `${counted(unsent, 'unsent change')} will wait on this phone until you sign in here again.`,
    tracking && 'The activity being tracked will be discarded.',
  ].filter(Boolean);
  return (
    <>
      <ListRow
        icon="logout"
        title="Sign out"
        onPress={() => (warnings.length > 0 ? setAsking('here') : void signOut())}
      />
      <ListRow
        icon="cellphone-remove"
        title="Sign out everywhere"
        detail="For a lost phone or a borrowed browser"
        onPress={() => setAsking('everywhere')}
      />
      <ConfirmDialog
        visible={asking === 'here'}
        title="Sign out?"
        message={warnings.join(' ')}
        confirmLabel="Sign out"
        onConfirm={signOut}
        onDismiss={() => setAsking(null)}
      />
      <ConfirmDialog
        visible={asking === 'everywhere'}
        title="Sign out everywhere?"
        message={['Every phone and browser must sign in again, this one too.', ...warnings].join(' ')}
        confirmLabel="Sign out everywhere"
        onConfirm={signOutEverywhere}
        onDismiss={() => setAsking(null)}
      />
    </>
  );
}
