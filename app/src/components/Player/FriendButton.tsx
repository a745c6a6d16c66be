import type { ReactElement } from 'react';
import PillButton, { type PillButtonProps } from '@/components/common/PillButton';
import { useAction } from '@/hooks/useAction';
import { changeFriendship, type FriendAction, type Subject } from '@/services/api/friends';

interface FriendButtonProps extends Pick<PillButtonProps, 'label' | 'tone' | 'accessibilityLabel'> {
  action: FriendAction;
  person: Subject;
}

export default function FriendButton({ action, person, ...button }: FriendButtonProps): ReactElement {
  const change = useAction(() => changeFriendship(action, person));
  return <PillButton {...button} busy={change.isPending} onPress={() => change.mutate()} />;
}
