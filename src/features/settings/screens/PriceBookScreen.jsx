import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Tag from 'lucide-react-native/icons/tag';
import Tags from 'lucide-react-native/icons/tags';
import { api } from '../../../api/api';
import { formatCurrency } from '../../../lib/money';
import { ROUTES } from '../../../navigation/routeNames';
import { SettingsListPage } from '../components/SettingsListPage';

const EMPTY = {
  icon: Tags,
  title: 'No products yet',
  message: 'Add what you sell, so that estimates take a few taps.',
};

function getRowProps({ name, unit, unitPrice, taxable, lightType }) {
  const price = `${formatCurrency(unitPrice)} ${unit === 'each' ? unit : `per ${unit}`}`;
  return {
    title: name,
    subtitle: taxable ? price : `${price} · No tax`,
    icon: lightType ? Lightbulb : Tag,
    tone: lightType ? 'warning' : 'primary',
  };
}

export function PriceBookScreen() {
  return (
    <SettingsListPage
      title="Price book"
      description="Changes apply to new line items. Existing estimates and invoices keep their prices."
      endpoint={api.endpoints.listProducts}
      getRowProps={getRowProps}
      empty={EMPTY}
      addLabel="Add product"
      formRoute={ROUTES.ProductForm}
      paramName="product"
    />
  );
}
