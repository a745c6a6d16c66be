import { counted } from '@golf/core/scoring/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import Notice from '@/components/common/Notice';
import { useFriendsAndRequests } from '@/hooks/useFriends';
import { shared } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';

const LINKS = [
  { screen: 'Friends', icon: 'account-multiple-outline' },
  { screen: 'Map', icon: 'map-outline' },
  { screen: 'Activities', icon: 'run' },
] as const;

export default function ProfileLinks(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const waiting = useFriendsAndRequests().data?.filter(({ relation }) => relation === 'received').length ?? 0;
  return (
    <>
      <View style={styles.links}>
        {LINKS.map(({ screen, icon }) => (
          <Card
            key={screen}
            style={styles.link}
            accessibilityLabel={screen}
            onPress={() => navigation.navigate(screen)}
          >
            <Icon source={icon} size={24} color={colors.primary} />
            <Text variant="labelLarge" maxFontSizeMultiplier={1.3} style={shared.centred}>
              {screen}
            </Text>
          </Card>
        ))}
      </View>
      {waiting > 0 && (
        <Notice icon="account-plus-outline" action={{ label: 'Answer', onPress: () => navigation.navigate('Friends') }}>
          {counted(waiting, 'friend request')}
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', gap: spacing.sm },
  link: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
