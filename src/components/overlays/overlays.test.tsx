import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { Button, Sheet, Text, useDialog, useToast } from '../common';
import { UiProvider } from '../UiProvider';

function Providers({ children }) {
  return (
    <UiProvider themePreference="light" isHapticsEnabled={false}>
      {children}
    </UiProvider>
  );
}

function renderTrigger(onPress) {
  function Trigger() {
    const overlays = { dialog: useDialog(), toast: useToast() };
    return <Button label="Open" onPress={() => onPress(overlays)} />;
  }
  render(<Trigger />, { wrapper: Providers });
}

async function pressButton(name) {
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name }));
  });
}

/** Opens a dialog and returns a mock that receives its result. */
async function openDialog(method, options) {
  const onResult = jest.fn();
  renderTrigger(({ dialog }) => dialog[method](options).then(onResult));
  await pressButton('Open');
  return onResult;
}

async function showToast(options) {
  renderTrigger(({ toast }) => toast.show(options));
  await pressButton('Open');
}

async function openSheet(sheetProps = {}) {
  function SheetOwner() {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Button label="Open" onPress={() => setIsOpen(true)} />
        <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Threads" {...sheetProps}>
          <Text>DMC 310</Text>
        </Sheet>
      </>
    );
  }
  render(<SheetOwner />, { wrapper: Providers });
  await pressButton('Open');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('dialog', () => {
  const confirmOptions = { title: 'Delete project?', confirmLabel: 'Delete' };
  const promptOptions = {
    title: 'Rename',
    label: 'Name',
    confirmLabel: 'Save',
    validate: (text) => (text ? undefined : 'Enter a name.'),
  };

  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('pressing %s resolves a confirmation to %s', async (buttonName, expectedResult) => {
    const onResult = await openDialog('confirm', confirmOptions);
    await pressButton(buttonName);

    expect(onResult).toHaveBeenCalledWith(expectedResult);
  });

  test('a choice resolves to the value of the pressed action', async () => {
    const actions = [
      { value: 'rename', label: 'Rename' },
      { value: 'archive', label: 'Archive' },
    ];
    const onResult = await openDialog('choose', { title: 'Robin', actions });
    await pressButton('Archive');

    expect(onResult).toHaveBeenCalledWith('archive');
  });

  test('a prompt resolves to the trimmed text', async () => {
    const onResult = await openDialog('prompt', promptOptions);
    fireEvent.changeText(screen.getByLabelText('Name'), ' Robin ');
    await pressButton('Save');

    expect(onResult).toHaveBeenCalledWith('Robin');
  });

  test('a prompt with invalid text stays open and shows the validation error', async () => {
    const onResult = await openDialog('prompt', promptOptions);
    await pressButton('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(onResult).not.toHaveBeenCalled();
  });

  test('a second dialog is queued until the first one closes', async () => {
    renderTrigger(({ dialog }) => ['First', 'Second'].forEach((title) => dialog.alert({ title })));
    await pressButton('Open');
    expect(screen.queryByText('Second')).not.toBeOnTheScreen();

    await pressButton('OK');
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  test('a dialog hides the content below it from screen readers', async () => {
    await openDialog('confirm', confirmOptions);

    expect(screen.queryByRole('button', { name: 'Open' })).not.toBeOnTheScreen();
  });
});

describe('toast', () => {
  test('a toast is announced to screen readers', async () => {
    await showToast({ message: 'Backup saved' });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Backup saved');
  });

  test('a toast is hidden after its timeout', async () => {
    await showToast({ message: 'Saved' });
    expect(screen.getByText('Saved')).toBeOnTheScreen();

    act(() => jest.runOnlyPendingTimers());
    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });

  test('pressing the message hides the toast without calling its action', async () => {
    const onPress = jest.fn();
    await showToast({ message: 'Archived', action: { label: 'Undo', onPress } });
    fireEvent.press(screen.getByText('Archived'));

    expect(onPress).not.toHaveBeenCalled();
    expect(screen.queryByText('Archived')).not.toBeOnTheScreen();
  });

  test('pressing the action calls it and hides the toast', async () => {
    const onPress = jest.fn();
    await showToast({ message: 'Archived', action: { label: 'Undo', onPress } });
    await pressButton('Undo');

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Archived')).not.toBeOnTheScreen();
  });
});

describe('sheet', () => {
  test('a sheet opened while another closes keeps its own panel', async () => {
    const renderSheets = (openTitle) => (
      <>
        {['Layers', 'Info'].map((title) => (
          <Sheet key={title} isOpen={title === openTitle} onClose={jest.fn()} title={title}>
            <Text>{title} content</Text>
          </Sheet>
        ))}
      </>
    );
    render(renderSheets('Layers'), { wrapper: Providers });
    screen.rerender(renderSheets('Info'));
    const content = screen.getByText('Info content');

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(content).toBeOnTheScreen();
  });

  test.each(['content', 'tall'])('an open sheet of size %s shows its children', async (size) => {
    await openSheet({ size });

    expect(screen.getByText('DMC 310')).toBeOnTheScreen();
  });

  test.each([
    ['VoiceOver', 'accessibilityElementsHidden', true],
    ['TalkBack', 'importantForAccessibility', 'no-hide-descendants'],
  ])('an open sheet hides the screen below it from %s', async (_screenReader, propName, value) => {
    await openSheet();

    const hiddenView = screen.UNSAFE_getByProps({ [propName]: value, collapsable: false });
    expect(within(hiddenView).getByText('Open', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('a render error in a sheet shows the fallback screen', async () => {
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    function FailingText() {
      throw new Error('Render failed.');
    }
    await openSheet({ trailingText: <FailingText /> });
    consoleError.mockRestore();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('pressing the backdrop unmounts the children after the closing animation', async () => {
    await openSheet();
    await pressButton('Close sheet');
    act(() => jest.runOnlyPendingTimers());

    expect(screen.queryByText('DMC 310', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test('a sheet reopened during its closing animation stays open', async () => {
    await openSheet();
    await pressButton('Close sheet');
    await pressButton('Open');
    act(() => jest.runOnlyPendingTimers());

    expect(screen.getByText('DMC 310')).toBeOnTheScreen();
  });

  test('a dirty sheet stays open when the user declines to discard', async () => {
    await openSheet({ isDirty: true });
    await pressButton('Close sheet');
    await pressButton('Keep editing');

    expect(screen.getByText('DMC 310')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('the back button closes the sheet', async () => {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      await openSheet();
      const [, handleBackPress] = addEventListener.mock.lastCall;
      await act(async () => handleBackPress());

      expect(screen.queryByText('DMC 310')).not.toBeOnTheScreen();
    });
  }
});
