import type { Visibility } from '@golf/core/schemas/common';
import { tripInput, type Trip } from '@golf/core/schemas/trip';
import { counted } from '@golf/core/scoring/format';
import { dayAfter, daysBetween } from '@golf/core/trips/localTime';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import CheckRow from '@/components/common/CheckRow';
import DateField from '@/components/common/DateField';
import Field from '@/components/common/Field';
import FormLayout from '@/components/common/FormLayout';
import TextField from '@/components/common/TextField';
import VisibilitySelector from '@/components/common/VisibilitySelector';
import PlaceSelector from '@/components/Place/PlaceSelector';
import { useForm } from '@/hooks/useForm';
import { changeTrip, createTrip } from '@/services/api/trips';
import { pointOf } from '@/services/directions';
import { useMe } from '@/stores/session';
import { shared } from '@/styles/shared';
import { today } from '@/utils/dates';
import { newId } from '@/utils/newId';
import TimeZoneSelector from './TimeZoneSelector';

interface TripFormProps {
  /** Left out for a new trip. */
  trip?: Trip;
  onSaved: (trip: Trip) => void;
}

interface TripValues {
  name: string;
  place: { name: string; lat: number | null; lng: number | null } | null;
  startDate: string;
  endDate: string;
  timeZone: string | null;
  visibility: Visibility;
  moveItems: boolean;
}

const VISIBILITY_HINTS = {
  private: 'Only those on the trip can see it.',
  friends: 'Your friends also see its name, place and results. The itinerary, feed and photos stay with the group.',
  public: 'Anyone signed in sees its name, place and results. The itinerary, feed and photos stay with the group.',
};

function valuesOf({ name, locationName, lat, lng, startDate, endDate, timeZone, visibility }: Trip): TripValues {
  return { name, place: { name: locationName, lat, lng }, startDate, endDate, timeZone, visibility, moveItems: true };
}

function blankValues(visibility: Visibility): TripValues {
  const dates = { startDate: today(), endDate: dayAfter(today(), 2) };
  return { name: '', place: null, ...dates, timeZone: null, visibility, moveItems: false };
}

export default function TripForm({ trip, onSaved }: TripFormProps): ReactElement {
  const { defaultVisibility } = useMe();
  const [id] = useState(() => trip?.id ?? newId());
  const form = useForm({
    schema: tripInput,
    initial: () => (trip ? valuesOf(trip) : blankValues(defaultVisibility)),
    toInput: ({ place, timeZone, ...values }) => ({
      ...values,
      id,
      locationName: place?.name ?? '',
      lat: place?.lat,
      lng: place?.lng,
      timeZone: timeZone ?? undefined,
    }),
    onSubmit: async (input): Promise<void> =>
      onSaved(await (trip ? changeTrip(id, { ...input, moveItems: shift !== 0 && moveItems }) : createTrip(input))),
  });
  const { place, startDate, endDate, timeZone, visibility, moveItems }: TripValues = form.values;
  const point = place && pointOf(place);
  const days = daysBetween(startDate, endDate) + 1;
  // A trip that only gains or loses days at its start has not moved.
  const shift = trip?.items.length && endDate !== trip.endDate ? daysBetween(trip.startDate, startDate) || 0 : 0;

  function changeStart(day: string): void {
    // A browser reports each digit of a year as it is typed, so only a plausible day drags the last one along.
    const overtakes = day > endDate && day < '2200' && days > 0;
    form.set(overtakes ? { startDate: day, endDate: dayAfter(day, days - 1) } : { startDate: day });
  }

  return (
    <FormLayout title={trip ? 'Edit trip' : 'New trip'} form={form} submitLabel={trip ? 'Save trip' : 'Create trip'}>
      <TextField label="Trip name" placeholder="Spring links tour" autoCapitalize="words" {...form.text('name')} />
      <PlaceSelector
        label="Where"
        needsPosition
        value={place}
        error={!point && (form.errors.locationName || form.errors.lat) ? 'Choose where the trip is' : undefined}
        onChange={(chosen) => form.set({ place: chosen, timeZone: null })}
      />
      <View style={[shared.wrap, styles.dates]}>
        <DateField
          label="First day"
          value={startDate}
          error={form.errors.startDate}
          style={styles.date}
          onChange={changeStart}
        />
        <DateField
          label="Last day"
          value={endDate}
          min={startDate}
          error={form.errors.endDate}
          hint={days > 0 ? counted(days, 'day') : undefined}
          style={styles.date}
          onChange={(day) => form.set({ endDate: day })}
        />
      </View>
      {shift !== 0 && (
        <CheckRow
          label={`Move the itinerary ${counted(Math.abs(shift), 'day')} ${shift > 0 ? 'later' : 'earlier'}`}
          detail="Otherwise every item keeps its date. Nothing is lost either way."
          checked={moveItems}
          onChange={(move) => form.set({ moveItems: move })}
        />
      )}
      {point && (
        <TimeZoneSelector
          value={timeZone}
          place={point}
          error={form.errors.timeZone}
          onChange={(zone) => form.set({ timeZone: zone })}
        />
      )}
      <Field label="Who can see it">
        <VisibilitySelector
          value={visibility}
          hints={VISIBILITY_HINTS}
          onChange={(chosen) => form.set({ visibility: chosen })}
        />
      </Field>
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  dates: { alignItems: 'flex-start' },
  date: { flexGrow: 1, flexBasis: 150 },
});
