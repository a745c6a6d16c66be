import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import LocationSettingsButton from '@/components/common/LocationSettingsButton';
import PillButton from '@/components/common/PillButton';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { mayNotify } from '@/services/push/notifier';
import { push } from '@/services/push/push';

const LOCATION = {
  granted: 'Allowed',
  denied: 'Denied. Courses sort by name, and tracking is off.',
  undetermined: 'Not asked yet',
};

export default function PermissionsCard(): ReactElement {
  const { access, ask } = useLocationAccess();
  const notifying = useQuery({ queryKey: ['mayNotify'], queryFn: mayNotify, staleTime: 0, networkMode: 'always' });

  async function turnOnNotifications(): Promise<void> {
    // Once refused, only the system's settings can allow them.
    if (await push.register()) await notifying.refetch();
    else await Linking.openSettings();
  }

  const on = Platform.OS === 'web' ? 'Shown while this page is open' : 'Invitations, locked rounds and tee times';
  return (
    <Card>
      <ListRow icon="map-marker-outline" title="Location" detail={access && LOCATION[access]}>
        {access === 'undetermined' && (
          <PillButton label="Allow" accessibilityLabel="Allow location" tone="tonal" onPress={() => void ask()} />
        )}
      </ListRow>
      {access === 'denied' && <LocationSettingsButton />}
      <ListRow icon="bell-outline" title="Notifications" detail={notifying.data === false ? 'Off' : on}>
        {notifying.data === false && (
          <PillButton label="Turn on" tone="tonal" onPress={() => void turnOnNotifications()} />
        )}
      </ListRow>
    </Card>
  );
}
