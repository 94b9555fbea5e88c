import { fireEvent, render, screen } from '@testing-library/react-native';
import { LicenseList } from '../../../src/components/parent/LicenseList';

jest.mock('../../../src/hooks/useFeedback', () => ({ useFeedback: () => jest.fn() }));

jest.useFakeTimers();

const JUA_COPYRIGHT_PATTERN = /The Jua Project Authors/;

function pressJuaNotice() {
  fireEvent.press(screen.getByRole('button', { name: 'Jua, OFL-1.1' }));
}

beforeEach(() => {
  render(<LicenseList />);
});

it('starts with every notice collapsed', () => {
  expect(screen.queryAllByRole('button', { expanded: true })).toEqual([]);
});

it('shows the licence text of a pressed notice', () => {
  pressJuaNotice();

  expect(screen.getByText(JUA_COPYRIGHT_PATTERN)).toBeOnTheScreen();
});

it('hides the text on a second press', () => {
  pressJuaNotice();
  pressJuaNotice();

  expect(screen.queryByText(JUA_COPYRIGHT_PATTERN)).toBeNull();
});
