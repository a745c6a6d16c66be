import type { Credit } from '@golf/core/schemas/place';
import type { ReactElement } from 'react';
import { Linking, Pressable, StyleSheet, View } from 'react-native';
import Muted from '@/components/common/Muted';
import { shared } from '@/styles/shared';
import { spacing, TAP_TARGET } from '@/theme';

interface CreditsProps {
  credits: Credit[] | undefined;
}

/** The notices that open data's licences ask for, each a link to its terms. */
export default function Credits({ credits }: CreditsProps): ReactElement | null {
  if (!credits?.length) return null;
  return (
    <View style={styles.credits}>
      {credits.map(({ text, url }) => (
        <Pressable
          key={url}
          role="link"
          onPress={() => void Linking.openURL(url)}
          style={({ pressed }) => [styles.link, pressed && shared.pressed]}
        >
          <Muted style={styles.text}>{text}</Muted>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  credits: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
  link: { flexShrink: 1, minHeight: TAP_TARGET, justifyContent: 'center' },
  text: { fontSize: 12, textAlign: 'center', textDecorationLine: 'underline' },
});
