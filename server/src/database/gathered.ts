import { setImmediate as endOfTurn } from 'node:timers/promises';

/**
 * Makes one call of `run` serve all the calls made in a turn of the event loop. An idle server answers each alone and
 * at once, and a busy one spends one statement on many. `run` gives a result for each input, in order.
 */
export function gathered<Input, Result>(
  run: (inputs: Input[]) => Promise<Result[]>,
): (input: Input) => Promise<Result> {
  let open: { inputs: Input[]; results: Promise<Result[]> } | null = null;

  function gather(): NonNullable<typeof open> {
    const inputs: Input[] = [];
    const results = endOfTurn().then(() => {
      open = null;
      return run(inputs);
    });
    return { inputs, results };
  }

  return async (input) => {
    const { inputs, results } = (open ??= gather());
    const at = inputs.push(input) - 1;
    return (await results)[at]!;
  };
}
