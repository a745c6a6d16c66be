import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { useNextStep } from '@/hooks/useNextStep';
import type { TabName } from '@/navigation/types';
import { shared } from '@/styles/shared';
import { brand, useAppTheme } from '@/theme';
import Hills from './Hills';
import Mark from './Mark';
import { pressOnSpace } from './pressOnSpace';

interface HillBarProps {
  active: TabName;
}

/** From the top of the centre button to the home bar. */
export const HILL_BAR_HEIGHT = 88;
const BUTTON_WIDTH = 100;

/** Each tab's icon when it is lit, and when it is not. */
const ICONS: Record<TabName, [string, string]> = {
  Home: ['home-variant', 'home-variant-outline'],
  Trips: ['bag-suitcase', 'bag-suitcase-outline'],
  Courses: ['map-marker', 'map-marker-outline'],
  Profile: ['account', 'account-outline'],
};

/** The tab bar: two hills, and in their valley a button that always offers the next step. */
function HillBar({ active }: HillBarProps): ReactElement | null {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const step = useNextStep();
  if (useKeyboardShown()) return null;

  function tab(name: TabName): ReactElement {
    const lit = name === active;
    const color = lit ? brand.gold : colors.onHill;
    const open = (): void => navigation.navigate('Tabs', { screen: name }, { pop: true });
    return (
      <Pressable
        role="tab"
        aria-label={name}
        aria-selected={lit}
        onPress={open}
        {...pressOnSpace(open)}
        style={({ pressed }) => [styles.tab, pressed && shared.pressed]}
      >
        <Icon source={ICONS[name][lit ? 0 : 1]} size={26} color={color} />
        <Text numberOfLines={1} maxFontSizeMultiplier={1.2} style={[styles.tabLabel, lit && shared.bold, { color }]}>
          {name}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={[styles.bar, { height: HILL_BAR_HEIGHT + bottom }]}>
      <Hills />
      <View role="tablist" style={[styles.tabs, { bottom }]}>
        {tab('Home')}
        {tab('Trips')}
        <View style={styles.valley} />
        {tab('Courses')}
        {tab('Profile')}
      </View>
      <Pressable
        role="button"
        aria-label={step.label}
        onPress={step.onPress}
        style={({ pressed }) => [
          styles.button,
          { boxShadow: `0 2px 8px ${colors.backdrop}` },
          pressed && styles.buttonPressed,
        ]}
      >
        <Mark size={40} color={brand.deepGreen} />
        <Text numberOfLines={2} maxFontSizeMultiplier={1.1} style={styles.caption}>
          {step.label}
        </Text>
      </Pressable>
    </View>
  );
}

export default memo(HillBar);

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center', pointerEvents: 'box-none' },
  tabs: { position: 'absolute', left: 0, right: 0, height: 62, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  tabLabel: { fontSize: 12, fontWeight: '500' },
  valley: { width: BUTTON_WIDTH + 4 },
  button: {
    width: BUTTON_WIDTH,
    height: 78,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 10,
    borderRadius: '50%',
    borderWidth: 3,
    borderColor: brand.paleGreen,
    backgroundColor: brand.white,
  },
  buttonPressed: { backgroundColor: brand.paleGreen, transform: [{ scale: 0.96 }] },
  caption: {
    maxWidth: 84,
    fontSize: 11.5,
    lineHeight: 13,
    fontWeight: '700',
    textAlign: 'center',
    color: brand.deepGreen,
  },
});
