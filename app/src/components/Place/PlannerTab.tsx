import { plannerRequest, type Plan, type PlannerRequest, type Suggestion } from '@golf/core/schemas/planner';
import { useMutation, useQuery, useQueryClient, skipToken } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import ChoiceChip from '@/components/common/ChoiceChip';
import EmptyState from '@/components/common/EmptyState';
import Notice from '@/components/common/Notice';
import PillButton from '@/components/common/PillButton';
import TextField from '@/components/common/TextField';
import { useOnline } from '@/hooks/useOnline';
import { api, messageOf } from '@/services/api/client';
import { shared } from '@/styles/shared';
import Credits from './Credits';
import SuggestionCard from './SuggestionCard';

const STARTERS = ['Somewhere for dinner', 'Things to do', 'Another course to play'];
/** Longer than the server waits for the model. */
const WAIT_MS = 70_000;

interface PlannerTabProps {
  trip: Omit<PlannerRequest, 'prompt'>;
  /** Left out for someone who may not change the itinerary. */
  onAdd?: (suggestion: Suggestion) => void;
}

export default function PlannerTab({ trip, onAdd }: PlannerTabProps): ReactElement {
  const { locationName, lat, lng, startDate, endDate } = trip;
  const where = { locationName, lat, lng, startDate, endDate };
  const online = useOnline();
  const queryClient = useQueryClient();
  const [prompt, setPrompt] = useState('');
  const [problem, setProblem] = useState<string>();
  // The answer is kept outside the tab, so it is still there after adding one of its suggestions.
  const queryKey = ['planner', where];
  const { data: plan } = useQuery<Plan>({ queryKey, queryFn: skipToken });
  const asking = useMutation({
    mutationFn: async (request: PlannerRequest) =>
      (await api.post<Plan>('/planner', request, { timeout: WAIT_MS })).data,
    onSuccess: (answer) => queryClient.setQueryData(queryKey, answer),
  });

  function ask(text: string): void {
    const { data: request } = plannerRequest.safeParse({ ...where, prompt: text });
    setPrompt(text);
    setProblem(request ? undefined : 'Say what you are looking for');
    if (!request) return;
    Keyboard.dismiss();
    asking.mutate(request);
  }

  return (
    <View style={shared.stack}>
      <TextField
        label={`What are you looking for near ${locationName ?? 'the trip'}?`}
        placeholder="Dinner for twelve on Saturday"
        returnKeyType="search"
        maxLength={500}
        value={prompt}
        onChangeText={setPrompt}
        onSubmitEditing={() => ask(prompt)}
        error={problem}
      />
      {!prompt && (
        <View style={shared.wrap}>
          {STARTERS.map((starter) => (
            <ChoiceChip key={starter} label={starter} onPress={() => ask(starter)} />
          ))}
        </View>
      )}
      <PillButton icon="lightbulb-on-outline" label="Suggest" busy={asking.isPending} onPress={() => ask(prompt)} />

      {(!online || asking.error) && (
        <EmptyState
          icon="cloud-off-outline"
          title="Planner unavailable"
          message={online ? messageOf(asking.error) : 'It needs a connection.'}
        />
      )}
      {plan && !asking.isPending && !asking.error && (
        <>
          {plan.source === 'places' && (
            <Notice>No language model is set up, so these are nearby places that this server knows.</Notice>
          )}
          {plan.suggestions.length === 0 && (
            <EmptyState icon="map-search-outline" title="Nothing to suggest" message="Try asking for something else." />
          )}
          {plan.suggestions.map((suggestion, at) => (
            <SuggestionCard key={at} suggestion={suggestion} onAdd={onAdd} />
          ))}
          <Credits credits={plan.credits} />
        </>
      )}
    </View>
  );
}
