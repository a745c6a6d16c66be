import type { Person } from '@golf/core/schemas/friend';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shared } from '@/styles/shared';
import FriendButton from './FriendButton';

interface RequestButtonsProps {
  person: Person;
}

/** The next step towards a friendship, if there is one. */
export default function RequestButtons({ person }: RequestButtonsProps): ReactElement | null {
  const name = person.displayName;
  switch (person.relation) {
    case 'none':
      return (
        <FriendButton
          key="request"
          action="request"
          person={person}
          label="Add"
          accessibilityLabel={`Add ${name} as a friend`}
          tone="tonal"
        />
      );
    case 'sent':
      return (
        <FriendButton
          key="end"
          action="end"
          person={person}
          label="Withdraw"
          accessibilityLabel={`Withdraw your request to ${name}`}
          tone="plain"
        />
      );
    case 'received':
      return (
        <View style={shared.wrap}>
          <FriendButton action="accept" person={person} label="Accept" accessibilityLabel={`Accept ${name}`} />
          <FriendButton
            action="decline"
            person={person}
            label="Decline"
            accessibilityLabel={`Decline ${name}`}
            tone="plain"
          />
        </View>
      );
    default:
      return null;
  }
}
