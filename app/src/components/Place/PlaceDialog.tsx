import { formatCoordinates, readCoordinates } from '@golf/core/places/coordinates';
import type { Point } from '@golf/core/schemas/place';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ListRow from '@/components/common/ListRow';
import Notice from '@/components/common/Notice';
import Sheet from '@/components/common/Sheet';
import TextField from '@/components/common/TextField';
import { SHORTEST_PLACE_SEARCH } from '@/hooks/usePlaceSearch';
import { usePosition } from '@/hooks/usePosition';
import PlaceResults from './PlaceResults';

export interface ChosenPlace {
  name: string;
  lat: number | null;
  lng: number | null;
  town?: string | null;
  country?: string | null;
}

export interface PlaceDialogProps {
  label: string;
  /** Puts places near here first. */
  near?: Point | null;
  /** Refuses a name with no position. */
  needsPosition?: boolean;
  /** For something that has its own name, and only needs placing. */
  positionOnly?: boolean;
  onChoose: (place: ChosenPlace) => void;
  onDismiss: () => void;
}

const LONGEST_NAME = 120;

/** Finds a place by name. One that the search lacks is named, then placed by its town, coordinates or the phone. */
export default function PlaceDialog({
  label,
  near,
  needsPosition,
  positionOnly,
  onChoose,
  onDismiss,
}: PlaceDialogProps): ReactElement {
  const [typed, setTyped] = useState('');
  const [ownName, setOwnName] = useState<string | null>(null);
  const [noPosition, setNoPosition] = useState<string | null>(null);
  const { position, ask, asking } = usePosition();
  const pasted = readCoordinates(typed);
  const isName = !pasted.point && !pasted.problem && typed.trim().length >= SHORTEST_PLACE_SEARCH;
  const placing = ownName !== null || positionOnly;
  const name = ownName?.trim();

  const chooseAt = (point: Point): void => onChoose({ name: name || formatCoordinates(point), ...point });

  async function chooseHere(): Promise<void> {
    const { status, point } = await ask();
    if (point) chooseAt(point);
    else
      setNoPosition(
        status === 'unknown'
          ? 'Your position could not be found.'
          : 'Location is off for this app. Allow it in your settings.',
      );
  }

  function startOwnPlace(): void {
    setOwnName(typed.trim().slice(0, LONGEST_NAME));
    setTyped('');
  }

  return (
    <Sheet visible tall title={label} onDismiss={onDismiss}>
      {(ownName !== null || (pasted.point && !positionOnly)) && (
        <TextField label="Name of the place" value={ownName ?? ''} onChangeText={setOwnName} maxLength={LONGEST_NAME} />
      )}
      <TextField
        autoFocus
        autoCorrect={false}
        icon="magnify"
        label={placing ? 'Its town, coordinates or map link' : 'Search places'}
        hideLabel={!placing}
        placeholder={placing ? undefined : 'Name, town or coordinates'}
        value={typed}
        onChangeText={setTyped}
        error={pasted.problem ?? undefined}
      />
      <View>
        {pasted.point && (
          <ListRow
            icon="map-marker-check-outline"
            title="Use these coordinates"
            detail={formatCoordinates(pasted.point)}
            onPress={() => chooseAt(pasted.point!)}
          />
        )}
        {isName && !placing && (
          <ListRow
            icon="map-marker-plus-outline"
            title={`Add “${typed.trim()}” yourself`}
            detail="For a place that is not listed"
            onPress={startOwnPlace}
          />
        )}
        {!typed.trim() && (
          <ListRow
            icon="crosshairs-gps"
            title={asking ? 'Finding your position…' : 'Use my position'}
            onPress={() => void chooseHere()}
          />
        )}
        {name && !needsPosition && !typed.trim() ? (
          <ListRow
            icon="map-marker-off-outline"
            title="Keep just the name"
            detail="With no pin or driving time"
            onPress={() => onChoose({ name, lat: null, lng: null })}
          />
        ) : null}
        {isName && (
          <PlaceResults
            typed={typed}
            near={near ?? position?.point}
            onChoose={({ lat, lng, town, country, ...place }) =>
              onChoose({ name: name || place.name, lat, lng, town, country })
            }
          />
        )}
      </View>
      {noPosition && !typed ? <Notice tone="warning">{noPosition}</Notice> : null}
    </Sheet>
  );
}
