import { createHash } from 'node:crypto';

import type { APIRequestContext, Page } from '@playwright/test';

import type { CatalogEntry, CatalogPage } from '@/api';
import { readPattern } from '@/formats';

import { restartOffline } from './catalogOffline';
import { expect, getServerUrls, test } from './support';
import { readProject, tapCell } from './viewerChart';

const MIN_ENTRY_COUNT = 40;

async function fetchAllEntries(request: APIRequestContext): Promise<CatalogEntry[]> {
  const entries: CatalogEntry[] = [];
  let url: string | null = `${getServerUrls().apiUrl}/catalog`;
  while (url) {
    const page: CatalogPage = await (await request.get(url, { failOnStatusCode: true })).json();
    entries.push(...page.results);
    url = page.next;
  }
  return entries;
}

function getCard(page: Page, title: string) {
  return page.getByRole('button', { name: `${title}, ` }).first();
}

test('a guest browses, searches, downloads a pattern and marks a stitch', async ({ phone, page }) => {
  await phone.launch();
  await page.getByRole('button', { name: 'Free patterns' }).tap();
  await expect(getCard(page, 'Winter Robin')).toBeVisible();

  await page.getByRole('searchbox', { name: 'Search free patterns' }).fill('STRAWBERRIES');
  await expect(getCard(page, 'Winter Robin')).toBeHidden();
  await getCard(page, 'First Strawberry').tap();
  await page.getByRole('button', { name: 'Download', exact: true }).tap();
  await page.getByRole('button', { name: 'Close tips' }).tap();
  await tapCell(phone, 12, 12);

  await expect.poll(async () => (await readProject(phone)).doneCount).toBe(1);
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(page.getByRole('button', { name: 'Open', exact: true })).toBeVisible();
});

test('scrolling reaches the last entry of the catalog', async ({ phone, page, request }) => {
  const entries = await fetchAllEntries(request);
  await phone.launch();
  await page.getByRole('tab', { name: 'Patterns' }).tap();
  await page.getByTestId('catalog-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(getCard(page, entries.at(-1)!.title)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a thumbnail that was never on screen shows offline after a restart', async ({
  phone,
  page,
  request,
}) => {
  const entries = await fetchAllEntries(request);
  const { title } = entries.at(-1)!;
  await phone.launch();
  await page.getByRole('tab', { name: 'Patterns' }).tap();
  await page.waitForFunction((count) => crosslet.services.files.entries.size === count, entries.length);
  await restartOffline(phone);

  await page.getByRole('tab', { name: 'Patterns' }).tap();
  await page.getByRole('searchbox', { name: 'Search free patterns' }).fill(title);

  const image = getCard(page, title).locator('img').last();
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
  await expect(image).toHaveAttribute('src', /^blob:/);
});

test('every catalog file imports completely and matches its entry', async ({ request }) => {
  const entries = await fetchAllEntries(request);
  expect(entries.length).toBeGreaterThanOrEqual(MIN_ENTRY_COUNT);

  for (const entry of entries) {
    const bytes = await (await request.get(entry.fileUrl, { failOnStatusCode: true })).body();
    const { chart, omissions } = await readPattern({ fileName: `${entry.id}.${entry.format}`, bytes });

    expect.soft(omissions, entry.id).toEqual([]);
    expect.soft(entry, entry.id).toMatchObject({
      title: chart.title,
      width: chart.stitches.width,
      height: chart.stitches.height,
      colors: chart.threads.length,
      stitchCount: chart.stitches.count,
      fileSize: bytes.length,
      fileSha256: createHash('sha256').update(bytes).digest('hex'),
    });
  }
});
