import { act, screen } from '@testing-library/react-native';

import type { CatalogEntryDetail } from '@/api';
import { createDoneMask } from '@/domain/pattern';
import { writeOxs } from '@/formats';

import { createTestApi } from './createTestApi';
import type { TestServices } from './createTestServices';
import { renderApp, type RenderedApp } from './renderApp';
import { seedCatalog } from './seedCatalog';
import type { Seed } from './seedStorage';
import { buildChart } from '../charts';

/** Renders the app on its first tab, with a server that lists `entries`. Each has a valid OXS file. */
export async function renderWithCatalog(
  entries: CatalogEntryDetail[],
  seed?: Seed<TestServices>,
): Promise<RenderedApp> {
  const api = createTestApi();
  const chart = buildChart(['aab']);
  seedCatalog(api, entries, await writeOxs(chart, createDoneMask(chart.stitches.count)));
  return renderApp({ api, seed });
}

export function openCatalog({ user }: RenderedApp): Promise<void> {
  return user.press(screen.getByRole('tab', { name: 'Patterns' }));
}

export function findCards(title: string) {
  return screen.findAllByRole('button', { name: new RegExp(`^${title}, \\d+ × `) });
}

export async function openEntry({ user }: RenderedApp, title: string): Promise<void> {
  const [card] = await findCards(title);
  await user.press(card);
}

export async function setAirplaneMode({ api, services }: RenderedApp, isEnabled: boolean): Promise<void> {
  api.connection.failure = isEnabled ? 'offline' : null;
  await act(() => Promise.resolve(services.network.setOnline(!isEnabled)));
}

/** Holds back each request for `heldOperation` until the returned function is called. */
export function holdRequests({ api }: RenderedApp, heldOperation: string): () => Promise<void> {
  let releaseRequests = (): void => undefined;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  api.connection.intercept = (operation, send) => (operation === heldOperation ? release.then(send) : send());
  return () => act(() => Promise.resolve(releaseRequests()));
}
