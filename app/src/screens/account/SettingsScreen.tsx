import { countryName } from '@golf/core/countries';
import { formatHandicap } from '@golf/core/handicap/handicapText';
import type { Units } from '@golf/core/schemas/account';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import Card from '@/components/common/Card';
import DetailLayout from '@/components/common/DetailLayout';
import ListRow from '@/components/common/ListRow';
import SectionTitle from '@/components/common/SectionTitle';
import SegmentedHeader, { type Segment } from '@/components/common/SegmentedHeader';
import VisibilitySelector from '@/components/common/VisibilitySelector';
import CountryDialog from '@/components/Settings/CountryDialog';
import DataDownloadRow from '@/components/Settings/DataDownloadRow';
import NameDialog from '@/components/Settings/NameDialog';
import PermissionsCard from '@/components/Settings/PermissionsCard';
import SignOutRows from '@/components/Settings/SignOutRows';
import StartingIndexDialog from '@/components/Settings/StartingIndexDialog';
import type { ScreenProps } from '@/navigation/types';
import { changeProfile } from '@/services/api/profile';
import { showError } from '@/services/toast';
import { useMe } from '@/stores/session';

const UNITS: Segment<Units>[] = [
  { value: 'yd', label: 'Yards and miles' },
  { value: 'm', label: 'Metres and km' },
];

const DEFAULT_HINTS = {
  private: 'New rounds, trips and activities are seen only by those in them.',
  friends: 'Your friends can see new rounds, trips and activities.',
  public: 'Anyone signed in can see new rounds, trips and activities.',
};

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const me = useMe();
  // One scope sends quick changes in order.
  const change = useMutation({ mutationFn: changeProfile, onError: showError, scope: { id: 'profile' } });
  const shown = { ...me, ...(change.isPending && change.variables) };
  const [editing, setEditing] = useState<'name' | 'country' | 'index' | null>(null);
  const close = (): void => setEditing(null);

  return (
    <DetailLayout title="Settings">
      <Card>
        <ListRow icon="account-outline" title="Name" detail={me.displayName} onPress={() => setEditing('name')} />
        <ListRow
          icon="earth"
          title="Home country"
          detail={shown.country ? countryName(shown.country) : undefined}
          onPress={() => setEditing('country')}
        />
        <ListRow
          icon="golf-tee"
          title="Starting index"
          detail={me.startingIndex === null ? 'None' : formatHandicap(me.startingIndex)}
          onPress={() => setEditing('index')}
        />
      </Card>

      <SectionTitle>Default visibility</SectionTitle>
      <VisibilitySelector
        label="Default visibility"
        hints={DEFAULT_HINTS}
        value={shown.defaultVisibility}
        onChange={(defaultVisibility) => change.mutate({ defaultVisibility })}
      />

      <SectionTitle>Units</SectionTitle>
      <SegmentedHeader
        choiceLabel="Units"
        segments={UNITS}
        value={shown.units}
        onChange={(units) => change.mutate({ units })}
      />

      <SectionTitle>Permissions</SectionTitle>
      <PermissionsCard />

      <SectionTitle>Your account</SectionTitle>
      <Card>
        <ListRow
          icon="shield-check-outline"
          title="Privacy"
          detail="Your data is not sold"
          onPress={() => navigation.navigate('Privacy')}
        />
        <DataDownloadRow />
        <SignOutRows />
        <ListRow
          icon="delete-outline"
          title="Delete account"
          danger
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>

      {editing === 'name' && <NameDialog onDismiss={close} />}
      {editing === 'country' && <CountryDialog onChoose={(country) => change.mutate({ country })} onDismiss={close} />}
      {editing === 'index' && <StartingIndexDialog onDismiss={close} />}
    </DetailLayout>
  );
}
