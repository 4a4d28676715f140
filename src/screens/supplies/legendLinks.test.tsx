import { screen } from '@testing-library/react-native';

import { StitchShape } from '@/domain/pattern';
import { buildChart } from '@dev/charts';
import { renderViewer } from '@dev/testing/renderViewer';
import { seedThreads } from '@dev/testing/seedThreads';
import { pressButton } from '@dev/testing/supplies';
import { pressControl } from '@dev/testing/viewer';

describe('from the viewer', () => {
  test('a blend opens the form for its missing part', async () => {
    const blendParts = ['310', '699'].map((code) => ({ brand: 'DMC', code, strands: 1 }));
    const chart = buildChart(['a'], { threads: { a: { brand: 'Blend', code: '310 + 699', blendParts } } });
    await renderViewer(chart, { seed: (runtime) => seedThreads(runtime, { 310: 1 }) });
    await pressControl('Threads');
    await pressControl(/^Need: /);
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Green');
  });

  test('a bead opens the bead form, and is owned in the reopened legend once saved', async () => {
    const chart = buildChart(['.'], {
      stitches: [{ shape: StitchShape.Bead, thread: 'z', points: [0.5, 0.5] }],
      threads: { z: { brand: 'Mill Hill', code: '02013' } },
    });
    await renderViewer(chart);
    await pressControl('Threads');
    await pressControl(/^Need: /);
    await screen.findByText('Add beads');
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: /^Owned: / })).toBeOnTheScreen();
  });

  test('"Threads to buy" lists what the project needs', async () => {
    await renderViewer(buildChart(['ab']));
    await pressControl('Info');
    await pressControl(/^Threads to buy/);
    expect(await screen.findByText('Buy 2 skeins')).toBeOnTheScreen();
  });
});
