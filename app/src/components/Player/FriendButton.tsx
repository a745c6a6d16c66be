import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import PillButton, { type PillButtonProps } from '@/components/common/PillButton';
import { changeFriendship, type FriendAction, type Subject } from '@/services/api/friends';
import { showError } from '@/services/toast';

interface FriendButtonProps extends Pick<PillButtonProps, 'label' | 'tone' | 'accessibilityLabel'> {
  action: FriendAction;
  person: Subject;
}

export default function FriendButton({ action, person, ...button }: FriendButtonProps): ReactElement {
  const change = useMutation({
    mutationFn: () => changeFriendship(action, person),
    onError: (error) => showError(error),
  });
  return <PillButton {...button} busy={change.isPending} onPress={() => change.mutate()} />;
}
