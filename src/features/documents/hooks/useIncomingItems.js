import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useFormState } from 'react-hook-form';
import { createLineItem, createMeasuredItem } from '../lineItems';

/**
 * Calls `onReceive` with the lines that another screen passes in the route params `lineItems`
 * and `measuredItem`, whether they open the editor or arrive while it is open.
 */
export function useIncomingItems(control, products, onReceive) {
  // A change made before the form is ready does not mark it dirty, so Save would skip it.
  const { isReady } = useFormState({ control });
  const navigation = useNavigation();
  const { lineItems, measuredItem } = useRoute().params ?? {};

  const consumeParams = useEffectEvent(() => {
    const items = (lineItems ?? []).map(createLineItem);
    if (measuredItem) items.push(createMeasuredItem(measuredItem, products));
    onReceive(items);
    navigation.setParams({ lineItems: undefined, measuredItem: undefined });
  });

  useEffect(() => {
    if (isReady && (lineItems || measuredItem)) consumeParams();
  }, [isReady, lineItems, measuredItem]);
}
