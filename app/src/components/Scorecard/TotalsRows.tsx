import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSync } from '@/stores/sync';
import { useAppTheme } from '@/theme';
import { PICK_UP_MARK } from '@/utils/boardText';
import type { CardSelector } from './cardModel';
import { grid } from './gridStyles';
import NetSwitch, { type NetSwitchProps } from './NetSwitch';
import ParRow from './ParRow';
import TotalCell from './TotalCell';

interface TotalsRowsProps extends NetSwitchProps {
  card: CardSelector;
  /** "36 · 36 · 72". */
  pars: string;
  teeName: string;
  roomy: boolean;
}

/** The pinned par row and totals. */
function TotalsRows({ card, pars, teeName, roomy, net, onSwitch }: TotalsRowsProps): ReactElement {
  const { colors } = useAppTheme();
  const totals = useSync((state) => card(state).totals);
  const pickedUp = totals.some(({ total }) => total.endsWith(PICK_UP_MARK));
  return (
    <>
      <ParRow pars={pars} aside={pickedUp ? `${PICK_UP_MARK} includes a pick-up` : teeName} />
      <View style={[grid.row, { backgroundColor: colors.cardHeader }]}>
        <NetSwitch net={net} onSwitch={onSwitch} />
        {totals.map((figures, seat) => (
          <TotalCell key={seat} figures={figures} roomy={roomy} />
        ))}
      </View>
    </>
  );
}

export default memo(TotalsRows);
