import type { Page } from '@playwright/test';

import { seedDesign } from '@dev/demo/seedDesign';

import { restartOffline } from '../catalogOffline';
import { defineScene } from '../support';

const LIST_URL = /\/catalog(\/collections)?(\?|$)/;
const FILE_URL = /\/catalog\/[^/]+\/file/;
const ROBIN_URL = /\/catalog\/winter-robin$/;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first();
}

async function openCatalog(page: Page) {
  await page.getByRole('tab', { name: 'Patterns' }).tap();
  await getButton(page, 'Flowers').waitFor();
}

async function scrollBy(page: Page, distance: number) {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height * 0.55);
  await page.mouse.wheel(0, distance);
  await page.mouse.move(0, 0);
}

defineScene('catalog-browse', async ({ phone, page, capture }) => {
  await phone.launch((runtime) => seedDesign(runtime, 'lotus-mandala', 0.3));
  await openCatalog(page);
  await capture('home');
  await scrollBy(page, 560);
  await capture('carousels');
  await getButton(page, 'See all: Birds and animals').tap();
  await capture('collection');
  await getButton(page, 'Back').tap();
  await page.getByRole('searchbox', { name: 'Search free patterns' }).fill('birds');
  await page.getByRole('heading', { name: /^\d+ patterns$/ }).waitFor();
  await capture('search');
  await getButton(page, 'Format').tap();
  await capture('format');
  await getButton(page, 'XSD').tap();
  await capture('no-matches');
});

defineScene('catalog-detail', async ({ phone, page, capture }) => {
  await phone.launch((runtime) => seedDesign(runtime, 'lotus-mandala', 0.3));
  await openCatalog(page);
  await getButton(page, /^Lotus Mandala,.*downloaded/).tap();
  await capture('downloaded');
  await getButton(page, 'Back').tap();
  await getButton(page, /^Winter Robin,/).tap();
  await capture('top');

  await page.route(FILE_URL, () => undefined);
  await getButton(page, 'Download').tap();
  await capture('downloading');
  await getButton(page, 'Cancel').tap();
  await page.route(FILE_URL, (route) => route.fulfill({ body: '<chart>', headers: CORS_HEADERS }));
  await getButton(page, 'Download').tap();
  await getButton(page, 'Retry').waitFor();
  await capture('failed');

  await getButton(page, /^DMC/).tap();
  await getButton(page, 'Save').tap();
  await page.getByText('Owned').waitFor();
  await page.getByRole('heading', { name: 'Threads' }).evaluate((heading) => heading.scrollIntoView());
  await capture('threads');
});

defineScene('catalog-offline', async ({ phone, page, capture }) => {
  await phone.launch();
  await page.route(LIST_URL, () => undefined);
  await page.getByRole('tab', { name: 'Patterns' }).tap();
  await capture('loading');

  await page.route(LIST_URL, (route) => route.fulfill({ status: 502, headers: CORS_HEADERS }));
  await phone.restart();
  await page.getByRole('tab', { name: 'Patterns' }).tap();
  await capture('server-error');

  await page.unroute(LIST_URL);
  await restartOffline(phone);
  await page.getByRole('tab', { name: 'Patterns' }).tap();
  await capture('first-launch');

  await phone.setOnline(true);
  await getButton(page, 'Flowers').waitFor();
  await page.waitForFunction(() => crosslet.services.files.entries.size >= 40);
  await restartOffline(phone);
  await openCatalog(page);
  await capture('cached');
  await getButton(page, /^Winter Robin,/).tap();
  await capture('detail');
  await scrollBy(page, 900);
  await capture('detail-threads');
});

defineScene('catalog-operator', async ({ phone, page, capture }) => {
  await page.route(/\/catalog(\/winter-robin)?(\?|$)/, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    const robin = json.results?.find(({ id }: { id: string }) => id === 'winter-robin') ?? json;
    robin.title =
      'A Very Round Robin on a Holly Branch in the First Snow of a Long and Remarkably Cold Winter';
    robin.author = 'The Embroiderers’ Guild of the Northern Highlands and Islands';
    robin.description = 'Stitch the breast first, then work outwards to the wings and the holly. '.repeat(12);
    await route.fulfill({ response, json });
  });
  await phone.launch();
  await openCatalog(page);
  await capture('long-card');
  await getButton(page, /^A Very Round Robin/).tap();
  await scrollBy(page, 250);
  await capture('long-detail');
  await getButton(page, 'Back').tap();

  await page.route(ROBIN_URL, (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', detail: 'Not found.' }, headers: CORS_HEADERS }),
  );
  await getButton(page, /^A Very Round Robin/).tap();
  await capture('withdrawn');
});
