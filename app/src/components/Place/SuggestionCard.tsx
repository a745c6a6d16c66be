import type { Suggestion } from '@golf/core/schemas/planner';
import type { ReactElement } from 'react';
import Card from '@/components/common/Card';
import IconAction from '@/components/common/IconAction';
import ListRow from '@/components/common/ListRow';
import Notice from '@/components/common/Notice';
import { useAppTheme } from '@/theme';

interface SuggestionCardProps {
  suggestion: Suggestion;
  onAdd?: (suggestion: Suggestion) => void;
}

const UNVERIFIED = 'Unverified: check that this exists before you plan on it.';

export default function SuggestionCard({ suggestion, onAdd }: SuggestionCardProps): ReactElement {
  const { colors } = useAppTheme();
  const { type, title, notes, verified } = suggestion;
  // The warning goes with it into the itinerary, where others will read it.
  const add = (): void => onAdd?.({ ...suggestion, notes: verified ? notes : `${UNVERIFIED} ${notes}`.trim() });
  return (
    <Card>
      <ListRow
        icon={type === 'meal' ? 'silverware-fork-knife' : 'map-marker-star-outline'}
        title={title}
        detail={notes}
      >
        {onAdd && (
          <IconAction
            icon="calendar-plus"
            color={colors.primary}
            label={`Add ${title} to the itinerary`}
            onPress={add}
          />
        )}
      </ListRow>
      {!verified && <Notice tone="warning">{UNVERIFIED}</Notice>}
    </Card>
  );
}
