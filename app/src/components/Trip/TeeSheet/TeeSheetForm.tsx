import type { CourseDetail } from '@golf/core/schemas/course';
import type { Trip } from '@golf/core/schemas/trip';
import type { TeeSheet } from '@golf/core/schemas/tripItinerary';
import { listed } from '@golf/core/scoring/format';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import DateField from '@/components/common/DateField';
import FormLayout from '@/components/common/FormLayout';
import Muted from '@/components/common/Muted';
import Notice from '@/components/common/Notice';
import SectionTitle from '@/components/common/SectionTitle';
import SegmentedHeader from '@/components/common/SegmentedHeader';
import TimeField from '@/components/common/TimeField';
import CourseSelector from '@/components/Course/CourseSelector';
import TeeSelector from '@/components/Course/TeeSelector';
import NumberStepper from '@/components/RoundSetup/NumberStepper';
import { useCourse } from '@/hooks/useCourse';
import { useTeeSheetForm } from '@/hooks/useTeeSheetForm';
import { goBack } from '@/navigation/navigationRef';
import { deleteTeeSheet } from '@/services/api/tripChanges';
import { HOLE_CHOICES, playersOf, roundName } from '@/utils/tripPlan';
import { zoneCity } from '@/utils/tripText';
import { fields } from '../fieldStyles';
import GroupTimes from './GroupTimes';
import MemberTees from './MemberTees';
import SheetGames from './SheetGames';

interface TeeSheetFormProps {
  trip: Trip;
  /** Left out for a new round. */
  sheet?: TeeSheet;
  day?: string;
}

const MAX_INTERVAL_MINUTES = 60;

export default function TeeSheetForm({ trip, sheet, day }: TeeSheetFormProps): ReactElement {
  const navigation = useNavigation();
  const tripId = trip.id;
  const [deleting, setDeleting] = useState(false);
  const form = useTeeSheetForm(trip, sheet, day, (sheetId) =>
    sheet ? goBack() : navigation.dispatch(StackActions.replace('Foursomes', { tripId, sheetId })),
  );
  const { values, errors, set } = form;
  const course = useCourse(values.courseId || undefined).data ?? null;
  const tee = course?.teeSets.find(({ id }) => id === values.teeSetId);
  const players = playersOf(trip);
  const unindexed = players.filter(({ handicapIndex }) => handicapIndex === null).map(({ name }) => name);
  const net = values.games.some(({ useNet }) => useNet);
  const missing = (errors.courseId && 'Choose a course') || (errors.teeSetId && !tee && 'Choose a tee');

  function chooseCourse({ id, teeSets }: CourseDetail): void {
    const earlier = trip.teeSheets.findLast(({ courseId }) => courseId === id);
    const teeSetId = earlier?.teeSetId ?? teeSets[0]?.id ?? '';
    set({ courseId: id, teeSetId, memberTees: earlier?.memberTees ?? {}, holes: 'all' });
  }

  return (
    <FormLayout
      title={sheet ? roundName(trip, sheet.id) : 'Add a round'}
      subtitle={trip.name}
      form={{ ...form, error: missing || form.error }}
      submitLabel={sheet ? 'Save round' : 'Save and draw groups'}
      actions={[sheet && { icon: 'delete-outline', label: 'Delete round', onPress: () => setDeleting(true) }]}
    >
      <CourseSelector
        value={course}
        near={{ lat: trip.lat, lng: trip.lng }}
        error={errors.courseId && 'Choose a course'}
        onChange={chooseCourse}
      />
      {course && (
        <TeeSelector
          course={course}
          value={values.teeSetId || null}
          error={errors.teeSetId && (tee ? errors.teeSetId : 'Choose a tee')}
          onChange={({ id, pars }) => set({ teeSetId: id, holes: pars.length === 18 ? values.holes : 'all' })}
        />
      )}
      {course && tee && course.teeSets.length > 1 && (
        <MemberTees
          course={course}
          players={players}
          teeSetId={tee.id}
          value={values.memberTees}
          onChange={(memberTees) => set({ memberTees })}
        />
      )}
      {tee?.pars.length === 18 && (
        <SegmentedHeader
          choiceLabel="Holes"
          segments={HOLE_CHOICES}
          value={values.holes}
          onChange={(holes) => set({ holes })}
        />
      )}

      <SectionTitle>Tee times</SectionTitle>
      <DateField label="Day" value={values.day} error={errors.day} onChange={(chosen) => set({ day: chosen })} />
      <View style={fields.line}>
        <TimeField
          label="First tee time"
          value={values.firstTime}
          hint={`${zoneCity(trip.timeZone)} time`}
          error={errors.firstTime}
          style={fields.half}
          onChange={(firstTime) => set({ firstTime })}
        />
        <NumberStepper
          label="Minutes apart"
          value={values.intervalMinutes}
          min={0}
          max={MAX_INTERVAL_MINUTES}
          onChange={(intervalMinutes) => set({ intervalMinutes })}
        />
      </View>
      <GroupTimes {...values} errors={errors} onChange={(groups) => set({ groups })} />

      <SectionTitle>Side games</SectionTitle>
      <Muted>
        Each group plays these among its own players.
        {trip.cupTeamNames && ' Match play earns the cup’s points.'}
      </Muted>
      <SheetGames games={values.games} onChange={(games) => set({ games })} />
      {net && tee && !tee.strokeIndex && (
        <Notice tone="warning">A net game needs stroke indexes. Add them to the {tee.name} tee above.</Notice>
      )}
      {net && unindexed.length > 0 && (
        <Notice tone="warning">A net game needs a trip index for {listed(unindexed)}. Set it on the Group tab.</Notice>
      )}
      {sheet && (
        <ConfirmDialog
          visible={deleting}
          title={`Delete ${roundName(trip, sheet.id).toLowerCase()}?`}
          message="Its tee times and groups go. Cards that have been started stay on the trip."
          confirmLabel="Delete"
          danger
          onConfirm={() =>
            deleteTeeSheet(tripId, sheet.id).then(() => navigation.navigate('Trip', { tripId }, { pop: true }))
          }
          onDismiss={() => setDeleting(false)}
        />
      )}
    </FormLayout>
  );
}
