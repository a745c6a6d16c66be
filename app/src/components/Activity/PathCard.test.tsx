import { render, screen } from '@testing-library/react-native';
import AppProviders from '@/components/common/AppProviders';
import PathCard from './PathCard';

const tee: [number, number] = [-2.8, 56.3];

it.each([
  ['stays on one spot', [tee, tee], false],
  ['goes due north', [tee, [-2.8, 56.31]], true],
])("gives the phone's drawing only real numbers for a path that %s", (_name, coordinates, drawn) => {
  render(<PathCard path={{ type: 'LineString', coordinates }} />, { wrapper: AppProviders });
  expect(screen.queryAllByLabelText('The path travelled').length > 0).toBe(drawn);
  expect(JSON.stringify(screen.toJSON())).not.toMatch(/NaN|Infinity/);
});
