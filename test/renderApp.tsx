import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import escapeRegExp from 'lodash-es/escapeRegExp';
import { AppState, type AppStateStatus } from 'react-native';
import { App } from '../App';
import type { InitialRoute } from '../src/navigation/RootNavigator';
import { serializeDocuments } from '../src/store/documentFormat';
import { loadDocumentStore } from '../src/store/documentStore';
import type { Documents } from '../src/types/records';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { installPacks } from './installPacks';

interface RenderOptions {
  route?: InitialRoute;
  documents?: Partial<Documents>;
  readyPackIds?: readonly string[];
  services?: FakeServices;
  languageCode?: string;
}

/** Renders the whole app over fake services and waits for its first screen. */
export async function renderApp({
  route,
  documents = {},
  readyPackIds = [],
  services = createFakeServices(),
  languageCode = 'en',
}: RenderOptions = {}): Promise<{ services: FakeServices }> {
  await AsyncStorage.setMany(serializeDocuments(documents));
  await installPacks(services, await loadDocumentStore(AsyncStorage), readyPackIds);
  render(<App services={services} languageCode={languageCode} initialRoute={route} />);
  await advanceTime(0);
  await advanceTime(1);
  return { services };
}

/** Runs the timers that are due within `durationMs`, and the promises that they settle. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the button whose label starts with `name`. */
export async function pressButton(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${escapeRegExp(name)}`) }));
  await advanceTime(1);
}

/** Returns what a restarted app would load. */
export async function readStoredDocuments(): Promise<Documents> {
  return (await loadDocumentStore(AsyncStorage)).getState().documents;
}

export async function changeAppState(status: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(status)));
  await advanceTime(1);
}

export function fireLayout(testID: string, size: { width: number; height: number }): void {
  fireEvent(screen.getByTestId(testID), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, ...size } },
  });
}
