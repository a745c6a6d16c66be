import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

export interface CardButtonProps {
  name: string;
  /** Set on a cell, to whether it is the chosen one. A pad key leaves it out. */
  chosen?: boolean;
  disabled?: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  pressedColor: string;
  children: ReactNode;
}

/** A cell or a pad key. It has a lighter twin for the browser, where these make up most of a tap's time. */
export default function CardButton({ name, chosen, style, pressedColor, ...button }: CardButtonProps): ReactElement {
  return (
    <Pressable
      {...button}
      role="button"
      aria-label={name}
      aria-selected={chosen}
      style={({ pressed }) => [style, pressed && { backgroundColor: pressedColor }]}
    />
  );
}
