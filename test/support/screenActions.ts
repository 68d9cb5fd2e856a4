import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { runWithPausedTimers } from './timers';

async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await runWithPausedTimers(() => fireEventAsync.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function chooseOption(name: string | RegExp): Promise<void> {
  return pressControl('radio', name);
}

export function toggleCheckbox(name: string): Promise<void> {
  return pressControl('checkbox', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

export async function pressSheetButton(sheetTitle: string, name: string): Promise<void> {
  await fireEventAsync.press(within(await screen.findByLabelText(sheetTitle)).getByRole('button', { name }));
}

export async function enterText(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Goes from Home to the Editor, with the template Achievement. */
export async function openEditor(action: 'New certificate' | 'New batch'): Promise<void> {
  await pressButton(action);
  await pressButton('Achievement');
  await pressButton('Use');
}

/** Notifies every listener that was added since the mock of `AppState.addEventListener` was last cleared. */
export async function changeAppState(appState: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(appState)));
}
