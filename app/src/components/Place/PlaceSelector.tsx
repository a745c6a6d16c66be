import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import IconAction from '@/components/common/IconAction';
import { shared } from '@/styles/shared';
import PlaceDialog, { type ChosenPlace, type PlaceDialogProps } from './PlaceDialog';
import SelectorField from '@/components/common/SelectorField';

export type { ChosenPlace };

interface PlaceSelectorProps extends Omit<PlaceDialogProps, 'onChoose' | 'onDismiss'> {
  value: ChosenPlace | null;
  onChange: (place: ChosenPlace | null) => void;
  error?: string;
  hint?: string;
}

export default function PlaceSelector({ value, onChange, error, hint, ...dialog }: PlaceSelectorProps): ReactElement {
  const [open, setOpen] = useState(false);

  function choose(place: ChosenPlace): void {
    setOpen(false);
    onChange(place);
  }

  return (
    <View style={styles.selector}>
      <SelectorField
        style={shared.grow}
        icon="map-marker-outline"
        label={dialog.label}
        value={value?.name}
        detail={value?.lat === null ? 'Not on the map' : undefined}
        placeholder="Choose a place"
        error={error}
        hint={hint}
        onPress={() => setOpen(true)}
      />
      {value && !dialog.needsPosition && (
        <View style={styles.clear}>
          <IconAction icon="close" label="Remove the place" onPress={() => onChange(null)} />
        </View>
      )}
      {open && <PlaceDialog {...dialog} onChoose={choose} onDismiss={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { flexDirection: 'row' },
  // Level with the box, which is under its label.
  clear: { marginTop: 26 },
});
