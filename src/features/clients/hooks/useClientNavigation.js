import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../navigation/routeNames';

/** Opens the editors that create a record for `client`. */
export function useClientNavigation(client) {
  const navigation = useNavigation();
  const clientId = client.id;
  const propertyId = client.properties.length === 1 ? client.properties[0].id : undefined;

  return {
    openNewEstimate: () => navigation.navigate(ROUTES.EstimateEditor, { clientId, propertyId }),
    openNewInvoice: () => navigation.navigate(ROUTES.InvoiceEditor, { clientId }),
    openNewProperty: () => navigation.navigate(ROUTES.PropertyForm, { clientId }),
  };
}
