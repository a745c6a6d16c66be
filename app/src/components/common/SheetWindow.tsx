import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { create } from 'zustand';

export interface SheetWindowProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/** The open sheets, the one in front last. */
const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Lifts a sheet above the whole app, for as long as it is mounted. */
export default function SheetWindow({ label, onRequestClose, children }: SheetWindowProps): ReactElement {
  const id = useId();
  useEffect(() => {
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  // Android hides a covered dialog from screen readers by itself.
  const covered = useOpenSheets(({ ids }) => Platform.OS === 'web' && ids.slice(0, -1).includes(id));
  return (
    <Modal
      aria-hidden={covered}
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
