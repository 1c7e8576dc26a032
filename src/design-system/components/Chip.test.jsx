import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { ChipGroup, DesignSystemProvider } from '..';

const OPTIONS = ['Draft', 'Declined'].map((label) => ({ label, value: label }));

it('scrolls to the preselected chip once it is laid out', async () => {
  await render(<ChipGroup scrollable options={OPTIONS} value="Declined" />, {
    wrapper: DesignSystemProvider,
  });

  await fireEvent(screen.getByRole('radio', { name: 'Declined' }), 'layout', {
    nativeEvent: { layout: { x: 472 } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ x: 400, animated: false });
});
