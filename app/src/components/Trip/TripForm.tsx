import type { Visibility } from '@golf/core/schemas/common';
import { tripInput, type Trip } from '@golf/core/schemas/trip';
import { counted } from '@golf/core/scoring/format';
import { MAX_TRIP_DAYS } from '@golf/core/trips/limits';
import { dayAfter, daysBetween } from '@golf/core/trips/localTime';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import CheckRow from '@/components/common/CheckRow';
import DateField from '@/components/common/DateField';
import Field from '@/components/common/Field';
import FormLayout from '@/components/common/FormLayout';
import TextField from '@/components/common/TextField';
import VisibilitySelector from '@/components/common/VisibilitySelector';
import PlaceSelector from '@/components/Place/PlaceSelector';
import { useForm } from '@/hooks/useForm';
import { changeTrip, createTrip } from '@/services/api/tripChanges';
import { pointOf } from '@/services/directions';
import { useMe } from '@/stores/session';
import { today } from '@/utils/dates';
import { newId } from '@/utils/newId';
import { fields } from './fieldStyles';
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
  /** Null until the organiser says. */
  moveItems: boolean | null;
}

const USUAL_DAYS = 3;

const VISIBILITY_HINTS = {
  private: 'Only those on the trip can see it.',
  friends: 'Your friends also see its name, place and results. The itinerary, feed and photos stay with the group.',
  public: 'Anyone signed in sees its name, place and results. The itinerary, feed and photos stay with the group.',
};

function valuesOf({ name, locationName, lat, lng, startDate, endDate, timeZone, visibility }: Trip): TripValues {
  return { name, place: { name: locationName, lat, lng }, startDate, endDate, timeZone, visibility, moveItems: null };
}

function blankValues(visibility: Visibility): TripValues {
  const dates = { startDate: today(), endDate: dayAfter(today(), USUAL_DAYS - 1) };
  return { name: '', place: null, ...dates, timeZone: null, visibility, moveItems: null };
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
  const { place, startDate, endDate, timeZone, visibility, moveItems: chosenToMove }: TripValues = form.values;
  const point = place && pointOf(place);
  const days = daysBetween(startDate, endDate) + 1;
  const savedDays = trip ? daysBetween(trip.startDate, trip.endDate) + 1 : USUAL_DAYS;
  const shift = trip?.items.length ? daysBetween(trip.startDate, startDate) || 0 : 0;
  // A trip that keeps its length has moved. One that gains or loses days has not.
  const moveItems = chosenToMove ?? days === savedDays;

  function changeStart(day: string): void {
    // A browser reports each digit of a year as it is typed, so the length may be nonsense for a moment.
    const length = days > 0 && days <= MAX_TRIP_DAYS ? days : savedDays;
    const overtakes = day > endDate && tripInput.shape.startDate.safeParse(day).success;
    form.set(overtakes ? { startDate: day, endDate: dayAfter(day, length - 1) } : { startDate: day });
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
      <View style={fields.line}>
        <DateField
          label="First day"
          value={startDate}
          error={form.errors.startDate}
          style={fields.half}
          onChange={changeStart}
        />
        <DateField
          label="Last day"
          value={endDate}
          min={startDate}
          error={form.errors.endDate}
          hint={days > 0 ? counted(days, 'day') : undefined}
          style={fields.half}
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
