import type { Point } from '@golf/core/schemas/place';
import { tripClock } from '@golf/core/trips/localTime';
import { useState, type ReactElement } from 'react';
import Field from '@/components/common/Field';
import ListRow from '@/components/common/ListRow';
import Muted from '@/components/common/Muted';
import PillButton from '@/components/common/PillButton';
import QueryView from '@/components/common/QueryView';
import Sheet from '@/components/common/Sheet';
import TextField from '@/components/common/TextField';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { zoneCity } from '@/utils/tripText';

interface TimeZoneSelectorProps {
  /** Null follows the place. */
  value: string | null;
  onChange: (timeZone: string) => void;
  place: Point;
  error?: string;
}

const clockIn = (timeZone: string): string => `${timeZone} · ${tripClock(Date.now(), timeZone).time} there now`;

export default function TimeZoneSelector({ value, onChange, place, error }: TimeZoneSelectorProps): ReactElement {
  const [search, setSearch] = useState<string | null>(null);
  const q = search?.trim() || undefined;
  const nearest = usePagedQuery<{ id: string }>(['timeZones', place], '/time-zones', { params: { ...place } });
  const found = usePagedQuery<{ id: string }>(['timeZones', q], '/time-zones', { params: { q }, enabled: !!q });
  const shown = value ?? nearest.data?.[0]?.id;

  function choose(timeZone: string): void {
    onChange(timeZone);
    setSearch(null);
  }

  return (
    <Field label="Time zone" error={error} hint="Every time on the trip is in this zone, wherever a phone is.">
      <ListRow
        icon="clock-outline"
        title={shown ? zoneCity(shown) : 'That of the place'}
        detail={shown && clockIn(shown)}
      >
        <PillButton label="Change" accessibilityLabel="Change time zone" tone="plain" onPress={() => setSearch('')} />
      </ListRow>
      <Sheet visible={search !== null} title="Time zone" tall onDismiss={() => setSearch(null)}>
        <TextField
          label="Search time zones"
          hideLabel
          icon="magnify"
          placeholder="A large city, such as Madrid"
          autoFocus
          autoCorrect={false}
          maxLength={64}
          value={search ?? ''}
          onChangeText={setSearch}
        />
        <QueryView query={q ? found : nearest}>
          {(zones) =>
            zones.length === 0 ? (
              <Muted>No zone has that name. Try the nearest capital.</Muted>
            ) : (
              zones.map(({ id }) => <ListRow key={id} title={zoneCity(id)} detail={id} onPress={() => choose(id)} />)
            )
          }
        </QueryView>
      </Sheet>
    </Field>
  );
}
