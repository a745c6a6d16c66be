import type { Person } from '@golf/core/schemas/friend';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import { spacing } from '@/theme';
import { describePerson } from './describePerson';
import RequestButtons from './RequestButtons';

interface PersonCardProps {
  person: Person;
}

export default function PersonCard({ person }: PersonCardProps): ReactElement {
  const navigation = useNavigation();
  const { id, displayName, relation } = person;
  return (
    <Card style={relation !== 'received' && styles.slim}>
      <ListRow
        title={displayName}
        detail={describePerson(person)}
        onPress={() => navigation.navigate('Player', { userId: id })}
      >
        {(relation === 'none' || relation === 'sent') && <RequestButtons person={person} />}
      </ListRow>
      {/* Two buttons beside a name would leave it no room on a small phone. */}
      {relation === 'received' && <RequestButtons person={person} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  slim: { paddingVertical: spacing.xs },
});
