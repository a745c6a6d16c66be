import { rulesOf } from '@golf/core/games/registry';
import { MAX_STAKE } from '@golf/core/limits';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import CheckRow from '@/components/common/CheckRow';
import { shared } from '@/styles/shared';
import type { GameTerms } from '@/utils/gameSetup';
import NumberStepper from './NumberStepper';

interface GameTermsEditorProps {
  terms: GameTerms;
  onChange: (change: Partial<GameTerms>) => void;
}

/** A game's stake and options: all of its setup but who plays. */
export default function GameTermsEditor({ terms, onChange }: GameTermsEditorProps): ReactElement {
  return (
    <>
      {rulesOf(terms.type).options.map(({ key, label, explanation }) => (
        <CheckRow
          key={key}
          label={label}
          detail={explanation}
          checked={terms[key] ?? false}
          onChange={(on) => onChange({ [key]: on })}
        />
      ))}
      <CheckRow
        label="Net"
        detail="Handicap strokes, off the lowest player"
        checked={terms.useNet ?? false}
        onChange={(useNet) => onChange({ useNet, allowance: undefined })}
      />
      <View style={[shared.wrap, styles.numbers]}>
        <NumberStepper
          label="Stake in points"
          value={terms.stake}
          min={0}
          max={MAX_STAKE}
          onChange={(stake) => onChange({ stake })}
        />
        {terms.useNet && (
          <NumberStepper
            label="Allowance %"
            value={terms.allowance ?? 100}
            min={1}
            max={100}
            step={5}
            onChange={(allowance) => onChange({ allowance })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ numbers: { alignItems: 'flex-start' } });
