import type { Visibility } from '@golf/core/schemas/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import Muted from './Muted';
import SegmentedHeader, { type Segment } from './SegmentedHeader';

interface VisibilitySelectorProps {
  value: Visibility;
  onChange: (visibility: Visibility) => void;
  label?: string;
  /** What each choice means here, where the general wording is not enough. */
  hints?: Partial<Record<Visibility, string>>;
  disabled?: boolean;
}

const CHOICES: Segment<Visibility>[] = [
  { value: 'private', label: 'Private', icon: 'lock-outline' },
  { value: 'friends', label: 'Friends', icon: 'account-multiple-outline' },
  { value: 'public', label: 'Public', icon: 'earth' },
];

const HINTS: Record<Visibility, string> = {
  private: 'Only those taking part can see it.',
  friends: 'Your friends can see it too.',
  public: 'Anyone signed in can see it.',
};

export default function VisibilitySelector({
  label = 'Visibility',
  hints,
  ...choice
}: VisibilitySelectorProps): ReactElement {
  return (
    <View style={styles.selector}>
      <SegmentedHeader choiceLabel={label} segments={CHOICES} {...choice} />
      <Muted>{hints?.[choice.value] ?? HINTS[choice.value]}</Muted>
    </View>
  );
}

const styles = StyleSheet.create({ selector: { gap: spacing.sm } });
