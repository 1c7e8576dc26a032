import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import {
  ActionSheet,
  Button,
  darkTheme,
  DarkThemeScope,
  DesignSystemProvider,
  OverlayProvider,
  SelectField,
  Sheet,
  Text,
  useConfirm,
} from '..';

function Providers({ children }) {
  return (
    <DesignSystemProvider mode="light">
      <OverlayProvider>{children}</OverlayProvider>
    </DesignSystemProvider>
  );
}

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useConfirm', () => {
  function DeleteButton({ onResult }) {
    const confirm = useConfirm();
    function handlePress() {
      confirm({ title: 'Delete client?', confirmLabel: 'Delete' }).then(onResult);
    }
    return <Button label="Remove" onPress={handlePress} />;
  }

  it.each([
    ['Delete', true],
    ['Cancel', false],
    ['Close', false],
  ])('resolves a press on %s to %s', async (buttonName, expected) => {
    const onResult = jest.fn();
    render(<DeleteButton onResult={onResult} />, { wrapper: Providers });

    await pressButton('Remove');
    await pressButton(buttonName);

    expect(onResult.mock.calls).toEqual([[expected]]);
  });
});

describe('Sheet', () => {
  function NoteScreen({ note }) {
    return (
      <>
        <Button label="Edit" onPress={jest.fn()} />
        <Sheet isOpen={note !== null} onClose={jest.fn()} title="Note">
          <Text>{note}</Text>
        </Sheet>
      </>
    );
  }

  it('hides the screen from assistive technology while open', () => {
    render(<NoteScreen note="Gate code" />, { wrapper: Providers });

    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('keeps its last content during the exit animation', () => {
    render(<NoteScreen note="Gate code" />, { wrapper: Providers });

    screen.rerender(<NoteScreen note={null} />);

    expect(screen.getByText('Gate code', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('unmounts its content after the exit animation', () => {
    render(<NoteScreen note="Gate code" />, { wrapper: Providers });

    screen.rerender(<NoteScreen note={null} />);
    act(() => jest.runOnlyPendingTimers());

    expect(screen.queryByText('Gate code', { includeHiddenElements: true })).toBeNull();
  });
});

describe('ActionSheet', () => {
  it('closes before running the pressed action', async () => {
    const calls = [];
    const actions = [{ label: 'Void', onPress: () => calls.push('action') }];
    render(
      <ActionSheet isOpen title="Invoice" actions={actions} onClose={() => calls.push('close')} />,
      { wrapper: Providers },
    );

    await pressButton('Void');

    expect(calls).toEqual(['close', 'action']);
  });
});

describe('SelectField', () => {
  const options = [
    { value: 'cash', label: 'Cash' },
    { value: 'check', label: 'Check' },
  ];

  function MethodField() {
    const [value, setValue] = useState(null);
    return (
      <SelectField label="Method" searchable options={options} value={value} onChange={setValue} />
    );
  }

  it('shows the selected option', async () => {
    render(<MethodField />, { wrapper: Providers });

    await pressButton('Method');
    fireEvent.press(screen.getByRole('radio', { name: 'Check' }));

    expect(screen.getByRole('button', { name: 'Method, Check' })).toBeOnTheScreen();
  });

  it('filters options by the search query', async () => {
    render(<MethodField />, { wrapper: Providers });

    await pressButton('Method');
    fireEvent.changeText(screen.getByLabelText('Search'), 'CHE');
    act(() => jest.runOnlyPendingTimers());

    expect(screen.getByRole('radio')).toHaveAccessibleName('Check');
  });
});

it('shows a confirmation in the theme of its caller', async () => {
  function DeleteButton() {
    const confirm = useConfirm();
    return <Button label="Delete" onPress={() => confirm({ message: 'It is gone for good.' })} />;
  }
  await render(
    <DarkThemeScope>
      <DeleteButton />
    </DarkThemeScope>,
    { wrapper: Providers },
  );

  await fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(screen.getByText('It is gone for good.')).toHaveStyle({
    color: darkTheme.colors.textSecondary,
  });
});
