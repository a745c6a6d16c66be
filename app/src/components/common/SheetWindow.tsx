import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

export interface SheetWindowProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/** Lifts a sheet above the whole app, for as long as it is mounted. */
export default function SheetWindow({ label, onRequestClose, children }: SheetWindowProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
