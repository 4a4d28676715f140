/// <reference types="jest" />
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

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

/** Opens the Patterns tab and waits until the snapshot and its thumbnails are stored. */
export async function renderCachedCatalog(entries: CatalogEntryDetail[]): Promise<RenderedApp> {
  const app = await renderWithCatalog(entries);
  await openCatalog(app);
  await waitFor(() => expect(app.services.files.entries.size).toBe(entries.length));
  await screen.findByLabelText(entries[0].collection.title);
  return app;
}

export function typeSearch(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Search free patterns'), text);
}

export function listCardTitles(): string[] {
  return screen
    .queryAllByRole('button', { name: /, \d+ × / })
    .map((card) => String(card.props.accessibilityLabel).split(',')[0]);
}

/** Ignores the order, because FlashList recycles rows out of order. */
export function waitForCardTitles(expectedTitles: string[]): Promise<void> {
  return waitFor(() => expect(listCardTitles().sort()).toEqual([...expectedTitles].sort()));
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

/** Ends on the Patterns tab. */
export async function restartInAirplaneMode(app: RenderedApp): Promise<void> {
  await setAirplaneMode(app, true);
  await app.restart();
  await act(() => Promise.resolve(app.services.appState.setForeground(true)));
  await openCatalog(app);
}

/** Holds back each request for `heldOperation` until the returned function is called. */
export function holdRequests({ api }: RenderedApp, heldOperation: string): () => Promise<void> {
  let releaseRequests = (): void => undefined;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  api.connection.intercept = (operation, send) => (operation === heldOperation ? release.then(send) : send());
  return () => act(() => Promise.resolve(releaseRequests()));
}
