import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { createLineItem, createMeasuredItem } from '../lineItems';

/**
 * Calls `onReceive` with the lines that another screen passes in the route params `lineItems`
 * and `measuredItem`, whether they open the editor or arrive while it is open.
 */
export function useIncomingItems(products, onReceive) {
  const navigation = useNavigation();
  const { lineItems, measuredItem } = useRoute().params ?? {};

  const consumeParams = useEffectEvent(() => {
    const items = (lineItems ?? []).map(createLineItem);
    if (measuredItem) items.push(createMeasuredItem(measuredItem, products));
    onReceive(items);
    navigation.setParams({ lineItems: undefined, measuredItem: undefined });
  });

  useEffect(() => {
    if (lineItems || measuredItem) consumeParams();
  }, [lineItems, measuredItem]);
}
