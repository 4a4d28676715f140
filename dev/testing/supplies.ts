import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Records } from '@/domain/records';

import type { TestServices } from './createTestServices';
import { renderApp, type RenderedApp } from './renderApp';
import type { Seed } from './seedStorage';

export async function openSupplies(seed?: Seed<TestServices>): Promise<RenderedApp> {
  const app = await renderApp({ seed });
  await app.user.press(screen.getByRole('tab', { name: 'Supplies' }));
  return app;
}

export function getRecords(app: RenderedApp): Records {
  return app.runtime.store.getState().records;
}

/** Waits for a button named `name` and presses the last one: an empty state repeats its header's action. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => {
    fireEvent.press(buttons[buttons.length - 1]);
  });
}

export async function typeInto(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(field, text);
  });
}
