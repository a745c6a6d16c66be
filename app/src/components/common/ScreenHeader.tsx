import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useOnline } from '@/hooks/useOnline';
import { goBack } from '@/navigation/navigationRef';
import { shared } from '@/styles/shared';
import { radius, spacing, useAppTheme } from '@/theme';
import IconAction, { type IconActionProps } from './IconAction';
import Muted from './Muted';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  actions?: (IconActionProps | false | null | undefined)[];
}

/** A tab has a large title, and a screen above the tabs a back arrow. Both say when there is no signal. */
export default function ScreenHeader({ title, subtitle, actions = [] }: ScreenHeaderProps): ReactElement {
  const { colors } = useAppTheme();
  const online = useOnline();
  const stacked = useContext(NavigationContext)?.getState().type === 'stack';
  return (
    <View style={[styles.header, !stacked && styles.tabHeader]}>
      {stacked && <IconAction icon="arrow-left" label="Back" onPress={goBack} />}
      <View style={shared.grow}>
        <Text
          role="heading"
          aria-level={1}
          variant="titleLarge"
          numberOfLines={stacked ? 2 : 1}
          maxFontSizeMultiplier={1.3}
          style={stacked ? styles.title : styles.tabTitle}
        >
          {title}
        </Text>
        {subtitle ? (
          <Muted numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Muted>
        ) : null}
      </View>
      {!online && (
        <View role="status" style={[styles.offline, { backgroundColor: colors.tertiaryContainer }]}>
          <Icon source="cloud-off-outline" size={16} color={colors.onTertiaryContainer} />
          <Text variant="labelMedium" maxFontSizeMultiplier={1.3} style={{ color: colors.onTertiaryContainer }}>
            Offline
          </Text>
        </View>
      )}
      {actions.map((action) => action && <IconAction key={action.label} {...action} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
  },
  tabHeader: { paddingLeft: spacing.lg, paddingTop: spacing.md },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  tabTitle: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
