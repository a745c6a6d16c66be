import type { Trip } from '@golf/core/schemas/trip';
import { itemInput, itemType, type ItemType, type ItineraryItem } from '@golf/core/schemas/tripItinerary';
import { SPARE_DAYS } from '@golf/core/trips/limits';
import { dayAfter } from '@golf/core/trips/localTime';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import DateField from '@/components/common/DateField';
import FormLayout from '@/components/common/FormLayout';
import Notice from '@/components/common/Notice';
import SegmentedHeader from '@/components/common/SegmentedHeader';
import TextField from '@/components/common/TextField';
import TimeField from '@/components/common/TimeField';
import PlaceSelector from '@/components/Place/PlaceSelector';
import { useForm } from '@/hooks/useForm';
import { goBack } from '@/navigation/navigationRef';
import type { ItemStart } from '@/navigation/routes/trip';
import { deleteItem, saveItem } from '@/services/api/tripChanges';
import { pointOf } from '@/services/directions';
import { showToast } from '@/services/toast';
import { formatDay } from '@/utils/dates';
import { newId } from '@/utils/newId';
import { ITEM_TYPES, openingDay } from '@/utils/tripPlan';
import { zoneCity } from '@/utils/tripText';
import { fields } from '../fieldStyles';
import DrivePreview from './DrivePreview';

interface ItemFormProps {
  trip: Trip;
  /** Left out for a new item. */
  item?: ItineraryItem;
  start: ItemStart;
}

const TYPES = itemType.options.map((value) => ({ value, ...ITEM_TYPES[value] }));

export default function ItemForm({ trip, item, start }: ItemFormProps): ReactElement {
  const navigation = useNavigation();
  const [id] = useState(() => item?.id ?? newId());
  const [editing] = useState(item !== undefined);
  const [timeChosen, setTimeChosen] = useState(editing);
  const [deleting, setDeleting] = useState(false);
  const form = useForm({
    schema: itemInput,
    initial: () => {
      const { day = openingDay(trip), title = '', placeName, lat = null, lng = null, notes, ...rest } = item ?? start;
      const type = itemType.safeParse(rest.type).data ?? 'meal';
      const place = placeName || lat !== null ? { name: placeName || title, lat, lng } : null;
      return { type, title, day, time: item?.time ?? ITEM_TYPES[type].usualTime, place, notes: notes ?? '' };
    },
    toInput: ({ place, title, ...values }) => ({
      ...values,
      title: title.trim() || place?.name.slice(0, 120) || '',
      placeName: place?.name,
      lat: place?.lat,
      lng: place?.lng,
    }),
    onSubmit: async (input) => {
      await saveItem(trip.id, id, input);
      if (!editing) showToast(`Added to ${formatDay(input.day)}`);
      goBack();
    },
  });
  const { type, day, time, place } = form.values;
  const point = place && pointOf(place);

  function changeType(chosen: ItemType): void {
    form.set({ type: chosen, time: timeChosen ? time : ITEM_TYPES[chosen].usualTime });
  }

  const drawGroups = (): void => navigation.dispatch(StackActions.replace('TeeTimes', { tripId: trip.id, day }));

  return (
    <FormLayout
      title={editing ? 'Edit item' : 'Add to the itinerary'}
      subtitle={trip.name}
      form={form}
      submitLabel={editing ? 'Save item' : 'Add item'}
      actions={[editing && { icon: 'delete-outline', label: 'Delete item', onPress: () => setDeleting(true) }]}
    >
      <SegmentedHeader choiceLabel="Type" segments={TYPES} value={type} onChange={changeType} />
      {type === 'tee_time' && !editing && (
        <Notice icon="account-group-outline" action={{ label: 'Set up a round', onPress: drawGroups }}>
          For groups, scorecards and games, set up a round instead.
        </Notice>
      )}
      <TextField label="Title" placeholder={ITEM_TYPES[type].example} {...form.text('title')} />
      <View style={fields.line}>
        <DateField
          label="Day"
          value={day}
          min={dayAfter(trip.startDate, -SPARE_DAYS)}
          max={dayAfter(trip.endDate, SPARE_DAYS)}
          error={form.errors.day}
          style={fields.half}
          onChange={(chosen) => form.set({ day: chosen })}
        />
        <TimeField
          label="Start time"
          value={time}
          hint={`${zoneCity(trip.timeZone)} time`}
          error={form.errors.time}
          style={fields.half}
          onChange={(chosen) => {
            setTimeChosen(true);
            form.set({ time: chosen });
          }}
        />
      </View>
      <PlaceSelector
        label="Place"
        value={place}
        near={{ lat: trip.lat, lng: trip.lng }}
        error={form.errors.placeName ?? form.errors.lat}
        onChange={(chosen) => form.set({ place: chosen })}
      />
      {point && day && time && <DrivePreview trip={trip} to={{ id, day, time, ...point }} />}
      <TextField
        label="Notes"
        placeholder="Booking reference, dress code…"
        multiline
        numberOfLines={3}
        {...form.text('notes')}
      />
      <ConfirmDialog
        visible={deleting}
        title={`Delete ${item?.title ?? 'this item'}?`}
        message="It goes from everyone’s itinerary."
        confirmLabel="Delete"
        danger
        onConfirm={() => deleteItem(trip.id, id).then(goBack)}
        onDismiss={() => setDeleting(false)}
      />
    </FormLayout>
  );
}
