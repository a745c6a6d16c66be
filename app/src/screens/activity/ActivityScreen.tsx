import type { Visibility } from '@golf/core/schemas/common';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { figuresOf, KINDS, VISIBILITY_HINTS } from '@/components/Activity/describe';
import Figures from '@/components/Activity/Figures';
import PathCard from '@/components/Activity/PathCard';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import DetailLayout from '@/components/common/DetailLayout';
import SectionTitle from '@/components/common/SectionTitle';
import VisibilitySelector from '@/components/common/VisibilitySelector';
import { useAction } from '@/hooks/useAction';
import { goBack } from '@/navigation/navigationRef';
import type { ScreenProps } from '@/navigation/types';
import { activityQuery, deleteActivity, shareActivity } from '@/services/api/activities';
import { useMe } from '@/stores/session';
import { formatInstant } from '@/utils/dates';

export default function ActivityScreen({ route }: ScreenProps<'Activity'>): ReactElement {
  const { activityId } = route.params;
  const me = useMe();
  const query = useQuery(activityQuery(activityId));
  const share = useAction((visibility: Visibility) => shareActivity(activityId, visibility));
  const [deleting, setDeleting] = useState(false);
  const own = query.data?.userId === me.id;

  return (
    <DetailLayout
      title={query.data ? KINDS[query.data.type].label : 'Activity'}
      subtitle={query.data && formatInstant(query.data.startedAt)}
      actions={[own && { icon: 'delete-outline', label: 'Delete activity', onPress: () => setDeleting(true) }]}
      query={query}
    >
      {(activity) => (
        <>
          {activity.discipline && <SectionTitle>{activity.discipline}</SectionTitle>}
          <Figures figures={figuresOf(activity, me.units)} />
          {activity.path && <PathCard path={activity.path} />}
          {own && (
            <>
              <SectionTitle>Who can see it</SectionTitle>
              <VisibilitySelector
                value={activity.visibility}
                hints={VISIBILITY_HINTS}
                disabled={share.isPending}
                onChange={share.mutate}
              />
            </>
          )}
          <ConfirmDialog
            visible={deleting}
            title="Delete this activity?"
            message="It cannot be brought back."
            confirmLabel="Delete"
            danger
            onConfirm={() => deleteActivity(activityId).then(goBack)}
            onDismiss={() => setDeleting(false)}
          />
        </>
      )}
    </DetailLayout>
  );
}
