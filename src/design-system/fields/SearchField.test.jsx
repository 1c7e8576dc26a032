import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SearchField } from './SearchField';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('SearchField', () => {
  it('reports only the last trimmed query after typing pauses', () => {
    const onSearch = jest.fn();
    render(<SearchField onSearch={onSearch} />);

    fireEvent.changeText(screen.getByLabelText('Search'), 'Da');
    fireEvent.changeText(screen.getByLabelText('Search'), 'Dana ');
    act(() => jest.runOnlyPendingTimers());

    expect(onSearch.mock.calls).toEqual([['Dana']]);
  });

  it('cancels the pending query when cleared', () => {
    const onSearch = jest.fn();
    render(<SearchField onSearch={onSearch} />);

    fireEvent.changeText(screen.getByLabelText('Search'), 'Dana');
    fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));
    act(() => jest.runOnlyPendingTimers());

    expect(onSearch.mock.calls).toEqual([['']]);
  });
});
