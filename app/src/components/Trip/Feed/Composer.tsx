import { postInput } from '@golf/core/schemas/tripFeed';
import { MAX_POST_LENGTH } from '@golf/core/trips/limits';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import IconAction from '@/components/common/IconAction';
import TextField from '@/components/common/TextField';
import AddMediaButton from '@/components/Media/AddMediaButton';
import { useCramped } from '@/hooks/useCramped';
import { enqueue } from '@/services/sync/connection';
import { usePostDrafts } from '@/stores/postDrafts';
import { shared } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';
import { newId } from '@/utils/newId';

interface ComposerProps {
  tripId: string;
}

const ONE_LINE = 25;
const COUNTED_FROM = MAX_POST_LENGTH - 100;

export default function Composer({ tripId }: ComposerProps): ReactElement {
  const { colors } = useAppTheme();
  const cramped = useCramped();
  const draft = usePostDrafts((drafts) => drafts[tripId] ?? '');
  const { data: text, error } = draft.trim() ? postInput.shape.text.safeParse(draft) : {};
  const type = (typed: string): void => usePostDrafts.setState({ [tripId]: typed });

  function post(): void {
    if (!text) return;
    enqueue({ kind: 'post.create', tripId, post: { id: newId(), text } }, `Your post “${text}”`);
    type('');
  }

  return (
    <View style={styles.composer}>
      <TextField
        label="Post to the trip"
        hideLabel
        placeholder={cramped ? 'Post…' : 'Say something…'}
        multiline
        numberOfLines={draft.length > ONE_LINE || draft.includes('\n') ? 4 : 1}
        value={draft}
        error={error?.issues[0]?.message}
        hint={draft.length > COUNTED_FROM ? `${draft.trim().length} of ${MAX_POST_LENGTH} characters` : undefined}
        style={shared.grow}
        onChangeText={type}
      />
      <View style={styles.buttons}>
        <AddMediaButton album={{ tripId }} color={colors.primary} />
        <IconAction icon="send" label="Post" color={colors.primary} disabled={!text} onPress={post} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs, marginTop: spacing.xs },
  buttons: { flexDirection: 'row', marginTop: 2, marginRight: -spacing.sm },
});
