import { ROUTES } from '../../navigation/routeNames';
import { PropertyDetailScreen } from './screens/PropertyDetailScreen';
import { PropertyFormScreen } from './screens/PropertyFormScreen';

export const propertyRoutes = [
  { name: ROUTES.PropertyDetail, component: PropertyDetailScreen },
  { name: ROUTES.PropertyForm, component: PropertyFormScreen },
];
