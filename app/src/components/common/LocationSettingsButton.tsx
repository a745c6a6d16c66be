import { useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Text } from 'react-native-paper';
import PillButton from './PillButton';
import Sheet from './Sheet';

/** Opens the phone's settings for this app. A page cannot open a browser's, so there it gives the way. */
export default function LocationSettingsButton(): ReactElement {
  const [explaining, setExplaining] = useState(false);
  return (
    <>
      <PillButton
        label="Open settings"
        tone="tonal"
        onPress={() => (Platform.OS === 'web' ? setExplaining(true) : void Linking.openSettings())}
      />
      <Sheet visible={explaining} title="Allow location" onDismiss={() => setExplaining(false)}>
        <Text variant="bodyLarge">
          Tap the icon beside this page’s address, open its permissions or website settings, and allow Location. Then
          reload the page.
        </Text>
      </Sheet>
    </>
  );
}
