import { act, fireEvent, screen } from '@testing-library/react-native';

import { putRecord } from '@/domain/records';
import { saveRecords } from '@/store/records';
import { seedThreads } from '@dev/testing/seedThreads';
import { getRecords, openSupplies, pressButton, typeInto } from '@dev/testing/supplies';

const FABRIC = {
  id: 'linen',
  kind: 'linen',
  count: 32,
  color: 'Natural',
  widthCm: 50,
  heightCm: 70,
  quantity: 1,
  notes: null,
  createdAt: 1,
};

const listCodes = (count) => Object.fromEntries(Array.from({ length: count }, (_, index) => [index + 1, 1]));

async function submitThread(code) {
  await pressButton('Add a thread');
  await typeInto('Number', code);
  await pressButton('Save');
}

async function openFabricForm() {
  const app = await openSupplies(({ store }) => store.dispatch(saveRecords([putRecord('fabrics', FABRIC)])));
  await app.user.press(screen.getByRole('radio', { name: 'Fabrics' }));
  await pressButton(/^32-count linen/);
  return app;
}

describe('adding a thread', () => {
  test('acceptance 8: adding DMC 310 again shows a duplicate prompt and makes no second record', async () => {
    const app = await openSupplies((runtime) => seedThreads(runtime, { 310: 2 }));
    const threads = getRecords(app).threads;
    await submitThread('310');
    expect(await screen.findByText('You already have DMC 310')).toBeOnTheScreen();
    expect(getRecords(app).threads).toEqual(threads);
  });

  test('opens the existing thread from the duplicate prompt, however the code was typed', async () => {
    await openSupplies((runtime) => seedThreads(runtime, { Blanc: 2.5 }));
    await submitThread(' dmc WHITE');
    await pressButton('Edit existing');
    expect(await screen.findByText('Edit thread')).toBeOnTheScreen();
    expect(screen.getByLabelText('Skeins')).toHaveDisplayValue('2.5');
  });

  test('fills in a DMC code and keeps the thread after a restart', async () => {
    const app = await openSupplies();
    await submitThread('0699');
    await app.restart();
    expect(getRecords(app).threads['dmc 699']).toMatchObject({
      name: 'Green',
      rgb: '#056517',
      skeinsOwned: 1,
    });
  });

  test('suggests DMC colours for part of a name', async () => {
    await openSupplies();
    await pressButton('Add a thread');
    await typeInto('Number', 'coral li');
    await pressButton('Use DMC 352 Coral Light');
    expect(screen.getByLabelText('Number')).toHaveDisplayValue('352');
  });

  test('shows a negative quantity at its field and keeps the text', async () => {
    const app = await openSupplies();
    await pressButton('Add a thread');
    await typeInto('Number', '310');
    await typeInto('Skeins', '-1');
    await pressButton('Save');
    expect(await screen.findByText('Enter a number from 0 to 999')).toBeOnTheScreen();
    expect(screen.getByLabelText('Skeins')).toHaveDisplayValue('-1');
    expect(getRecords(app).threads).toEqual({});
  });

  test('asks before discarding typed text', async () => {
    await openSupplies();
    await pressButton('Add a thread');
    await typeInto('Number', '310');
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
  });
});

describe('the thread list', () => {
  test('steps by half a skein', async () => {
    await openSupplies((runtime) => seedThreads(runtime, { 310: 1 }));
    await pressButton('Increase skeins of DMC 310');
    expect(screen.getByText('1 thread · 1½ skeins')).toBeOnTheScreen();
  });

  test('shows only the threads that match a search', async () => {
    await openSupplies((runtime) => seedThreads(runtime, { 310: 1, 321: 1 }));
    await typeInto('Search by number or name', ' BLACK');
    expect(screen.getByText('DMC 310')).toBeOnTheScreen();
    expect(screen.queryByText('DMC 321')).not.toBeOnTheScreen();
  });

  test('says when a search finds nothing', async () => {
    await openSupplies((runtime) => seedThreads(runtime, { 310: 1 }));
    await typeInto('Search by number or name', 'tartan');
    expect(screen.getByText('No threads found')).toBeOnTheScreen();
  });

  test('replaces the record when its code is edited', async () => {
    const app = await openSupplies((runtime) => seedThreads(runtime, { 310: 2 }));
    await pressButton(/^DMC 310/);
    await typeInto('Number', '321');
    await pressButton('Save');
    expect(Object.values(getRecords(app).threads)).toMatchObject([
      { id: 'dmc 321', name: 'Red', skeinsOwned: 2 },
    ]);
  });

  test('deletes a thread by its accessibility action and restores it on undo', async () => {
    const app = await openSupplies((runtime) => seedThreads(runtime, { 310: 2 }));
    const { createdAt } = getRecords(app).threads['dmc 310'];
    const row = screen.getByRole('button', { name: /^DMC 310/ });
    await act(async () => {
      fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    });
    expect(screen.getByText('No threads yet')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(getRecords(app).threads['dmc 310']).toMatchObject({ skeinsOwned: 2, createdAt });
  });
});

describe('a change that syncs meanwhile', () => {
  async function syncFields(app, collection, id, fields) {
    const record = { ...getRecords(app)[collection][id], id, ...fields };
    await act(() => app.runtime.store.dispatch(saveRecords([putRecord(collection, record)])));
  }

  test('survives the save of another field', async () => {
    const app = await openSupplies((runtime) => seedThreads(runtime, { 310: 2 }));
    await pressButton(/^DMC 310/);
    await typeInto('Notes', 'Box 4');
    await syncFields(app, 'threads', 'dmc 310', { skeinsOwned: 5 });
    await pressButton('Save');
    expect(getRecords(app).threads['dmc 310']).toMatchObject({ notes: 'Box 4', skeinsOwned: 5 });
  });

  test('survives in a fabric whose size the form shows rounded', async () => {
    const app = await openFabricForm();
    await typeInto('Pieces', '2');
    await syncFields(app, 'fabrics', 'linen', { widthCm: 30 });
    await pressButton('Save');
    expect(getRecords(app).fabrics.linen).toMatchObject({ quantity: 2, widthCm: 30 });
  });

  test('survives an undo, which says so', async () => {
    const app = await openSupplies();
    await submitThread('310');
    await syncFields(app, 'threads', 'dmc 310', { skeinsOwned: 5 });
    await pressButton('Undo');
    expect(getRecords(app).threads['dmc 310']).toMatchObject({ skeinsOwned: 5 });
    expect(screen.getByText('Changes made since then were kept')).toBeOnTheScreen();
  });

  test('gives the duplicate prompt if it adds the thread while the Paywall is open', async () => {
    const app = await openSupplies((runtime) => seedThreads(runtime, listCodes(30)));
    await submitThread('310');
    await act(() => seedThreads(app.runtime, { 310: 5 }));
    await pressButton(/^Buy for/);
    expect(await screen.findByText(/It is in your threads with 5 skeins/)).toBeOnTheScreen();
  });
});

describe('the free limit', () => {
  test('opens the Paywall for a 31st thread and saves nothing', async () => {
    const app = await openSupplies((runtime) => seedThreads(runtime, listCodes(30)));
    await submitThread('310');
    expect(await screen.findByText('Stitch without limits')).toBeOnTheScreen();
    expect(getRecords(app).threads['dmc 310']).toBeUndefined();
  });

  test('completes the save after a purchase', async () => {
    await openSupplies((runtime) => seedThreads(runtime, listCodes(30)));
    await submitThread('310');
    await pressButton(/^Buy for/);
    expect(await screen.findByText('31 threads · 31 skeins')).toBeOnTheScreen();
  });

  test('shows a thread above the limit as read-only, and lets it be deleted', async () => {
    const app = await openSupplies((runtime) => seedThreads(runtime, { ...listCodes(30), B5200: 1 }));
    expect(screen.queryByLabelText('Increase skeins of DMC B5200')).not.toBeOnTheScreen();
    await pressButton(/^DMC B5200/);
    expect(screen.getByLabelText('Skeins')).toBeDisabled();
    await pressButton('Delete DMC B5200');
    expect(getRecords(app).threads['dmc b5200']).toBeUndefined();
  });
});

describe('adding many threads', () => {
  test('adds the ticked colours', async () => {
    const app = await openSupplies();
    await pressButton('Add many at once');
    await app.user.press(await screen.findByRole('checkbox', { name: /^DMC B5200/ }));
    await app.user.press(screen.getByRole('checkbox', { name: /^DMC Ecru/ }));
    await pressButton('Add 2 threads');
    expect(Object.keys(getRecords(app).threads)).toEqual(['dmc b5200', 'dmc ecru']);
  });

  test('adds a pasted list to the stock and names what it left out', async () => {
    const app = await openSupplies((runtime) => seedThreads(runtime, { 310: 2 }));
    await pressButton('Add a thread');
    await pressButton('Add many');
    await app.user.press(await screen.findByRole('radio', { name: 'Paste a list' }));
    await typeInto('Your list', '310, 321 x1,5; sparkly');
    expect(screen.getByText('“sparkly”')).toBeOnTheScreen();
    await pressButton('Add 2 threads');
    expect(await screen.findByText('2 threads · 4½ skeins')).toBeOnTheScreen();
  });
});

describe('fabrics and beads', () => {
  test('lists a fabric typed with a decimal comma', async () => {
    const app = await openSupplies();
    await app.user.press(screen.getByRole('radio', { name: 'Fabrics' }));
    await pressButton('Add a fabric');
    await typeInto('Width', '18');
    await typeInto('Height', '21,5');
    await pressButton('Save');
    expect(await screen.findByText('18 × 21.5 in')).toBeOnTheScreen();
  });

  test('keeps the stored size of a fabric that is opened and saved in inches', async () => {
    const app = await openFabricForm();
    await typeInto('Pieces', '2');
    await pressButton('Save');
    expect(getRecords(app).fabrics.linen).toMatchObject({ ...FABRIC, quantity: 2 });
  });

  test('lists added beads with their packs and weight', async () => {
    const app = await openSupplies();
    await app.user.press(screen.getByRole('radio', { name: 'Beads' }));
    await pressButton('Add beads');
    await typeInto('Number', '02013');
    await typeInto('Weight', '4,5');
    await pressButton('Save');
    expect(await screen.findByText('1 pack · 4.5 g')).toBeOnTheScreen();
  });
});
