import { MAX_PLAYERS } from '@golf/core/limits';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ChoiceChip from '@/components/common/ChoiceChip';
import Field from '@/components/common/Field';
import Notice from '@/components/common/Notice';
import PillButton from '@/components/common/PillButton';
import TextField from '@/components/common/TextField';
import { useCramped } from '@/hooks/useCramped';
import type { RoundForm } from '@/hooks/useRoundForm';
import { shared } from '@/styles/shared';
import { seatCandidate, type Candidate, type DraftPlayer } from '@/utils/roundDraft';

interface PlayerSelectorProps {
  form: RoundForm;
  /** Friends and recent guests, likeliest first. */
  candidates: Candidate[];
}

const OFFERED_AT_FIRST = 6;

const plain = (name: string): string =>
  name.normalize('NFD').replace(/\p{M}/gu, '').replace(/\s+/g, ' ').trim().toLowerCase();

function isSeated({ userId, tripMemberId, name }: Candidate, players: DraftPlayer[]): boolean {
  if (players.some((player) => tripMemberId && player.tripMemberId === tripMemberId)) return true;
  return players.some((player) => (userId ? player.userId === userId : plain(player.name) === plain(name)));
}

/** One field finds a friend or names a guest, and one tap on a chip seats someone. */
export default function PlayerSelector({ form, candidates }: PlayerSelectorProps): ReactElement {
  const { players, guestName } = form.values;
  const [showAll, setShowAll] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const cramped = useCramped();
  const full = players.length >= MAX_PLAYERS;
  const matches = candidates.filter(
    (candidate) => !isSeated(candidate, players) && plain(candidate.name).includes(plain(guestName)),
  );
  const offered = showAll ? matches : matches.slice(0, OFFERED_AT_FIRST);

  function seat(candidate: Candidate): void {
    setRefusal(undefined);
    form.set({ players: [...players, seatCandidate(candidate)], guestName: '' });
  }

  function addGuest(): void {
    const name = guestName.replace(/\s+/g, ' ').trim();
    if (!name) setRefusal("Type the guest's name first");
    else if (isSeated({ name }, players)) setRefusal(`${name} is on the card. Add an initial to tell them apart.`);
    else seat(matches.find((known) => !known.userId && plain(known.name) === plain(name)) ?? { name });
  }

  /** The return key takes a friend's whole name to mean that friend, whose phone then gets the card. */
  function submit(): void {
    const [friend, namesake] = matches.filter(({ userId, name }) => userId && plain(name) === plain(guestName));
    if (friend && !namesake) seat(friend);
    else addGuest();
  }

  return (
    <>
      <Field label="Add a friend or a guest" error={refusal ?? form.errors.guestName}>
        <View style={cramped ? shared.stack : shared.row}>
          <TextField
            label="Player's name"
            hideLabel
            placeholder="Name"
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={40}
            returnKeyType="done"
            submitBehavior="submit"
            blurOnSubmit={false}
            readOnly={full}
            value={guestName}
            onChangeText={(text) => {
              setRefusal(undefined);
              form.set({ guestName: text });
            }}
            onSubmitEditing={full ? undefined : submit}
            style={!cramped && shared.grow}
          />
          <PillButton label="Add guest" tone="tonal" disabled={full} onPress={addGuest} />
        </View>
      </Field>
      {full && <Notice>A round holds at most {MAX_PLAYERS} players.</Notice>}
      {!full && offered.length > 0 && (
        <View style={shared.wrap}>
          {offered.map((candidate) => (
            <ChoiceChip
              key={candidate.tripMemberId ?? candidate.userId ?? candidate.name}
              icon={candidate.userId ? 'account-plus' : 'plus'}
              label={candidate.name}
              accessibilityLabel={`Add ${candidate.name}${candidate.userId ? '' : ' as a guest'}`}
              onPress={() => seat(candidate)}
            />
          ))}
          {matches.length > offered.length && (
            <PillButton
              label={`${matches.length - offered.length} more`}
              tone="plain"
              onPress={() => setShowAll(true)}
            />
          )}
        </View>
      )}
    </>
  );
}
