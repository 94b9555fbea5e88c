import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

export function getVideoProps() {
  return screen.getByTestId('video', { includeHiddenElements: true }).props;
}

export async function fireVideoEvent(
  name: 'progress' | 'end' | 'error',
  event?: object,
): Promise<void> {
  fireEvent(screen.getByTestId('video'), name, event);
  await advanceTime(1);
}

export function reportPosition(currentTime: number): Promise<void> {
  return fireVideoEvent('progress', { currentTime });
}
