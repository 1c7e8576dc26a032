import { screen } from '@testing-library/react-native';
import { createNetworkError } from '../../dev/inMemoryAccounts';
import { renderScreen } from '../../dev/testing/renderApp';
import { Text } from '../design-system';
import { api } from './api';
import { useFullList } from './useFullList';

const FIRST_PAGE = { items: [{ name: 'C9' }], nextCursor: 'second' };

function ProductNames() {
  const { data, error } = useFullList(api.endpoints.listProducts);
  return <Text>{error ? 'Failed' : data?.items.map(({ name }) => name).join(', ')}</Text>;
}

function renderProducts(getSecondPage) {
  return renderScreen(ProductNames, {
    routes: { 'GET /products': ({ query }) => (query.cursor ? getSecondPage() : FIRST_PAGE) },
  });
}

it('returns the items of every page', async () => {
  await renderProducts(() => ({ items: [{ name: 'Wreath' }], nextCursor: null }));

  expect(await screen.findByText('C9, Wreath')).toBeOnTheScreen();
});

it('fails instead of returning a partial list', async () => {
  await renderProducts(() => {
    throw createNetworkError();
  });

  expect(await screen.findByText('Failed')).toBeOnTheScreen();
});
