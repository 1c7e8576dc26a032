import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from '../components/Text';
import { PagedList } from './PagedList';

const items = [{ id: '1', name: 'Dana Whitfield' }];
const serverError = { code: 'server_error', message: 'The server is busy' };

function renderList(props) {
  render(
    <PagedList
      renderItem={({ item }) => <Text>{item.name}</Text>}
      empty={{ title: 'No clients yet' }}
      {...props}
    />,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('PagedList', () => {
  it('shows a skeleton while loading', () => {
    renderList({ isLoading: true });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows the empty state without items', () => {
    renderList({ items: [] });

    expect(screen.getByText('No clients yet')).toBeOnTheScreen();
  });

  it('shows the no-results state when a filter excludes every item', () => {
    renderList({ items: [], isFiltered: true });

    expect(screen.getByText('No results')).toBeOnTheScreen();
  });

  it('shows the error message instead of the empty state', () => {
    renderList({ items: [], error: serverError });

    expect(screen.getByText('The server is busy')).toBeOnTheScreen();
    expect(screen.queryByText('No clients yet')).toBeNull();
  });

  it('shows the offline state for the offline error code', () => {
    renderList({ error: { code: 'offline', message: 'Network Error' } });

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('calls onRetry from the error state', () => {
    const onRetry = jest.fn();
    renderList({ error: serverError, onRetry });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(onRetry).toHaveBeenCalledTimes(1);
  });

  it('keeps loaded items beside the error of a failed refresh', () => {
    renderList({ items, error: serverError });

    expect(screen.getByText('Dana Whitfield')).toBeOnTheScreen();
    expect(screen.getByText('The server is busy')).toBeOnTheScreen();
  });

  it('requests the next page when the last item is visible', () => {
    const onEndReached = jest.fn();
    renderList({ items, onEndReached });

    expect(onEndReached).toHaveBeenCalledTimes(1);
  });

  it('does not request the next page while one is loading', () => {
    const onEndReached = jest.fn();
    renderList({ items, onEndReached, isLoadingMore: true });

    expect(onEndReached).not.toHaveBeenCalled();
  });
});
