import { counted } from '@golf/core/scoring/format';
import { useState, type ReactElement } from 'react';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import ListRow from '@/components/common/ListRow';
import { signOut } from '@/stores/session';
import { useSync } from '@/stores/sync';
import { useTracking } from '@/stores/tracking';

/** It asks first only where something is unsent or would be lost. */
export default function SignOutRow(): ReactElement {
  const [asking, setAsking] = useState(false);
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
        onPress={() => (warnings.length > 0 ? setAsking(true) : void signOut())}
      />
      <ConfirmDialog
        visible={asking}
        title="Sign out?"
        message={warnings.join(' ')}
        confirmLabel="Sign out"
        onConfirm={signOut}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}
