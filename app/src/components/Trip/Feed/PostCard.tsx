import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import IconAction from '@/components/common/IconAction';
import Muted from '@/components/common/Muted';
import { shared } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';
import Avatar from '../Avatar';

interface PostCardProps {
  author: string;
  when: string;
  text?: string;
  onDelete?: () => void;
  children?: ReactNode;
}

export default function PostCard({ author, when, text, onDelete, children }: PostCardProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View role="article">
      <Card style={styles.card}>
        <View style={styles.byline}>
          <Avatar name={author} />
          <View style={shared.grow}>
            <Text variant="titleSmall" numberOfLines={2} style={shared.bold}>
              {author}
            </Text>
            <Muted>{when}</Muted>
          </View>
          {onDelete && (
            <IconAction
              icon="delete-outline"
              label={`Delete post by ${author}`}
              color={colors.outline}
              onPress={onDelete}
            />
          )}
        </View>
        {text ? (
          <Text selectable variant="bodyLarge">
            {text}
          </Text>
        ) : null}
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md },
  byline: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.sm },
});
