import { act, screen, waitFor } from '@testing-library/react-native';

import { MAX_FILE_BYTES } from '@/constants/limits';
import { createDoneMask } from '@/domain/pattern';
import { writeOxs } from '@/formats';
import type { ExternalFile } from '@/services';
import { buildChart, buildXsd } from '@dev/charts';
import { createExternalFile, createTestServices, seedProject } from '@dev/testing';
import { renderApp, type RenderedApp } from '@dev/testing/renderApp';

const UNREADABLE_TITLE = 'This file could not be read (format/version)';

const chart = buildChart(['aab', 'bba'], { title: 'Robin' });

function writeChart(sourceChart = chart) {
  return writeOxs(sourceChart, createDoneMask(sourceChart.stitches.count));
}

async function createChartFile(overrides?: Partial<ExternalFile>) {
  return createExternalFile('robin.oxs', await writeChart(), overrides);
}

async function createFileWithOmissions() {
  const text = new TextDecoder().decode(await writeChart());
  return createExternalFile(
    'robin.oxs',
    text.replace('<fullstitches>', '$&<stitch x="1" y="1" palindex="99"/>'),
  );
}

async function pressButton({ user }: RenderedApp, name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

async function pickFile(
  app: RenderedApp,
  file: ExternalFile | Error | null,
  buttonName = 'Import a pattern',
) {
  app.services.externalFiles.nextPick = file;
  await pressButton(app, buttonName);
}

function findViewer() {
  return screen.findByRole('button', { name: 'Threads' });
}

function listProjectNames({ runtime }: RenderedApp) {
  return Object.values(runtime.store.getState().records.projects).map((project) => project.name);
}

function renderAppAtFreeLimit() {
  return renderApp({
    async seed(runtime) {
      await seedProject(runtime, chart, { name: 'Owl' });
      await seedProject(runtime, chart, { name: 'Tulips' });
    },
  });
}

describe('a valid file', () => {
  test('acceptance 2: a 40 × 40 OXS file opens at 0% with every thread and its stitch count in the legend', async () => {
    const app = await renderApp();
    const rows = Array(40).fill('a'.repeat(25) + 'b'.repeat(10) + 'c'.repeat(5));
    await pickFile(app, createExternalFile('stripes.oxs', await writeChart(buildChart(rows))), 'Import');

    const legendButton = await findViewer();
    expect(screen.getByText('0%')).toBeOnTheScreen();
    await app.user.press(legendButton);

    expect(await screen.findByRole('button', { name: /DMC 310.*1,000 of 1,000/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /DMC 666.*400 of 400/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /DMC 797.*200 of 200/ })).toBeOnTheScreen();
  });

  test('is listed on going back from the viewer', async () => {
    const app = await renderApp();
    await pickFile(app, await createChartFile());
    await findViewer();

    await pressButton(app, 'Back');

    expect(await screen.findByRole('button', { name: /^Robin, 0% done/ })).toBeOnTheScreen();
  });

  test('is released after the import', async () => {
    const app = await renderApp();
    const file = await createChartFile();

    await pickFile(app, file);
    await findViewer();

    expect(file.isReleased).toBe(true);
  });

  test('closes the chart that was open when it is opened with the app', async () => {
    const app = await renderApp({ seed: (runtime) => seedProject(runtime, chart, { name: 'Owl' }) });
    const file = await createChartFile();
    await pressButton(app, /^Owl,/);
    await findViewer();
    await act(async () => app.services.externalFiles.openWithApp(file));
    await screen.findByText('Robin');

    await pressButton(app, 'Back');

    expect(await screen.findByText('Two on the go')).toBeOnTheScreen();
  });

  test('imports when it launches the app', async () => {
    const services = createTestServices();
    services.externalFiles.launchFile = await createChartFile();

    const app = await renderApp({ services });
    await findViewer();

    expect(listProjectNames(app)).toEqual(['Robin']);
  });

  test('imports when it is opened while another tab is showing', async () => {
    const app = await renderApp();
    const file = await createChartFile();
    await app.user.press(screen.getByRole('tab', { name: 'More' }));

    await act(async () => app.services.externalFiles.openWithApp(file));
    await findViewer();

    expect(listProjectNames(app)).toEqual(['Robin']);
  });
});

describe('an unreadable file', () => {
  test('acceptance 3: a corrupt XSD file shows an error and creates no project', async () => {
    const app = await renderApp();
    const bytes = buildXsd({ width: 2, height: 1, cells: [0, 0] }).slice(0, 900);

    await pickFile(app, createExternalFile('robin.xsd', bytes), 'Import');

    expect(await screen.findByText(UNREADABLE_TITLE)).toBeOnTheScreen();
    await pressButton(app, 'Close');
    expect(await screen.findByText('Import a pattern or browse free ones')).toBeOnTheScreen();
    expect(app.services.files.entries.size).toBe(0);
  });

  test.each([
    ['robin.oxs', '', /is empty/],
    ['robin.oxs', '<chart><properties chartwidth="2"', /cut short/],
    ['robin.xsd', '%PDF-1.7', /This is a PDF/],
    ['robin.xsd', '<xs:schema xmlns:xs="http://www.w3.org/2001/XMLSchema"/>', /XML Schema/],
    ['robin.cstx', 'encrypted', /Ask the designer for an OXS or XSD copy/],
    ['robin.zip', 'PK', /names end in \.oxs/],
  ])('named %s with the content %j is explained with %s', async (fileName, content, expected) => {
    const app = await renderApp();

    await pickFile(app, createExternalFile(fileName, content));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('is refused without being read if it is over the size limit', async () => {
    const app = await renderApp();
    const file = await createChartFile({ size: MAX_FILE_BYTES + 1 });

    await pickFile(app, file);

    expect(await screen.findByText('Crosslet opens files of up to 100 MB.')).toBeOnTheScreen();
    expect(file.isRead).toBe(false);
  });

  test('is released when another file is chosen', async () => {
    const app = await renderApp();
    const file = createExternalFile('robin.zip', 'PK');
    await pickFile(app, file);

    await pickFile(app, await createChartFile(), 'Choose another file');
    await findViewer();

    expect(file.isReleased).toBe(true);
  });
});

describe('a retry', () => {
  test('opens the picker again after it was denied access', async () => {
    const app = await renderApp();
    await pickFile(app, new Error('EACCES'));
    expect(await screen.findByText(/Access to the file was denied/)).toBeOnTheScreen();

    await pickFile(app, await createChartFile(), 'Try again');

    expect(await findViewer()).toBeOnTheScreen();
  });

  test('reads the file again after reading was denied', async () => {
    const app = await renderApp();
    const readBytes = jest
      .fn()
      .mockRejectedValueOnce(new Error('EACCES'))
      .mockResolvedValue(await writeChart());
    await pickFile(app, await createChartFile({ readBytes }));

    await pressButton(app, 'Try again');

    expect(await findViewer()).toBeOnTheScreen();
  });

  test('saves the project once a full disk has space', async () => {
    const app = await renderApp();
    app.services.disk.isFull = true;
    await pickFile(app, await createChartFile());
    expect(await screen.findByText('This chart could not be saved')).toBeOnTheScreen();

    app.services.disk.isFull = false;
    await pressButton(app, 'Try again');
    await findViewer();

    expect(listProjectNames(app)).toEqual(['Robin']);
  });
});

describe('cancelling', () => {
  test('the picker stays on the Projects tab', async () => {
    const app = await renderApp();

    await pickFile(app, null);

    expect(screen.getByText('Import a pattern or browse free ones')).toBeOnTheScreen();
  });

  test('while the file is read stores nothing and releases the file', async () => {
    const app = await renderApp();
    const bytes = await writeChart();
    let finishReading = () => {};
    const readBytes = () => new Promise<Uint8Array>((resolve) => (finishReading = () => resolve(bytes)));
    const file = await createChartFile({ readBytes });
    await pickFile(app, file);

    await pressButton(app, 'Cancel');
    await act(async () => finishReading());

    await waitFor(() => expect(file.isReleased).toBe(true));
    expect([listProjectNames(app), app.services.files.entries.size]).toEqual([[], 0]);
  });

  test('at the omissions notice stores nothing', async () => {
    const app = await renderApp();
    await pickFile(app, await createFileWithOmissions());
    await screen.findByText('1 stitch was left out');

    await pressButton(app, 'Cancel');

    expect([listProjectNames(app), app.services.files.entries.size]).toEqual([[], 0]);
  });
});

test('says what was left out before the viewer opens', async () => {
  const app = await renderApp();
  await pickFile(app, await createFileWithOmissions());
  expect(await screen.findByText('In a thread that the chart does not list')).toBeOnTheScreen();

  await pressButton(app, 'Import without them');

  expect(await findViewer()).toBeOnTheScreen();
});

describe('the same file twice', () => {
  test.each([
    ['Open existing project', ['Robin']],
    ['Start another', ['Robin', 'Robin (2)']],
  ])('with the answer %j leaves the projects %j', async (answer, expected) => {
    const sourceBytes = await writeChart();
    const app = await renderApp({ seed: (runtime) => seedProject(runtime, chart, { sourceBytes }) });
    await pickFile(app, createExternalFile('renamed.oxs', sourceBytes));

    await pressButton(app, answer);
    await findViewer();

    expect(listProjectNames(app)).toEqual(expected);
  });
});

describe('at the free limit', () => {
  test('acceptance 10: a third import opens the Paywall and succeeds after a purchase', async () => {
    const app = await renderAppAtFreeLimit();
    await pickFile(app, await createChartFile());
    expect(await screen.findByText('Stitch without limits')).toBeOnTheScreen();

    await pressButton(app, /^Buy for/);
    await findViewer();

    expect(listProjectNames(app)).toEqual(['Owl', 'Tulips', 'Robin']);
    expect(app.services.externalFiles.pickCount).toBe(1);
  });

  test('closing the Paywall imports nothing and says why', async () => {
    const app = await renderAppAtFreeLimit();
    await pickFile(app, await createChartFile());
    await screen.findByText('Stitch without limits');

    await pressButton(app, 'Close');

    expect(await screen.findByText(/^Not imported\. The free plan holds 2 patterns/)).toBeOnTheScreen();
    expect(listProjectNames(app)).toEqual(['Owl', 'Tulips']);
  });

  test('an unreadable file shows its error instead of the Paywall', async () => {
    const app = await renderAppAtFreeLimit();

    await pickFile(app, createExternalFile('robin.oxs', 'not a chart'));

    expect(await screen.findByText(UNREADABLE_TITLE)).toBeOnTheScreen();
  });
});
