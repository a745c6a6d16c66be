import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '@/theme';
import type { CardModel } from './cardModel';
import { grid } from './gridStyles';
import NetSwitch, { type NetSwitchProps } from './NetSwitch';
import ParRow from './ParRow';
import TotalCell from './TotalCell';

interface TotalsRowsProps extends NetSwitchProps {
  model: CardModel;
  names: string[];
  teeName: string;
  roomy: boolean;
}

/** The pinned par row and totals. */
export default function TotalsRows({ model, names, teeName, roomy, net, onSwitch }: TotalsRowsProps): ReactElement {
  const { colors } = useAppTheme();
  const pars = [...model.nines.map(({ par }) => par), model.par].join(' · ');
  const pickedUp = model.totals.some(({ total }) => total.endsWith('*'));
  return (
    <>
      <ParRow pars={pars} aside={pickedUp ? '* includes a pick-up' : teeName} />
      <View style={[grid.row, { backgroundColor: colors.cardHeader }]}>
        <NetSwitch net={net} onSwitch={onSwitch} />
        {model.totals.map((figures, seat) => (
          <TotalCell key={seat} figures={figures} playerName={names[seat] ?? ''} roomy={roomy} />
        ))}
      </View>
    </>
  );
}
