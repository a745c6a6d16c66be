import { render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import AppProviders from './AppProviders';
import Sheet from './Sheet';

const sheet = (title: string, children?) => (
  <Sheet key={title} visible title={title} onDismiss={() => {}}>
    {children}
  </Sheet>
);
const modals = () => screen.UNSAFE_queryAllByType(Modal).length;
const onIos = Platform.OS === 'ios';

beforeAll(() => jest.useFakeTimers());
beforeEach(() => jest.advanceTimersByTime(1000));

it('opens a sheet over a sheet, with one modal on iOS', () => {
  render(sheet('Courses'), { wrapper: AppProviders });
  screen.rerender(sheet('Courses', sheet('Add a course')));
  expect(screen.getByText('Add a course')).toBeOnTheScreen();
  expect(modals()).toBe(onIos ? 1 : 2);
});

it('opens no modal on iOS while another is closing, and one again afterwards', () => {
  render(sheet('Menu'), { wrapper: AppProviders });
  expect(modals()).toBe(1);
  screen.rerender(sheet('Lock round'));
  expect(screen.getByText('Lock round')).toBeOnTheScreen();
  expect(modals()).toBe(onIos ? 0 : 1);

  screen.rerender(<></>);
  jest.advanceTimersByTime(1000);
  screen.rerender(sheet('Menu'));
  expect(modals()).toBe(1);
});
