import { MenuRow, Text } from '../../../design-system';

/** A MenuRow whose `quantity` is its most prominent part, so that it reads at arm's length. */
export function QuantityRow({ quantity, ...props }) {
  return (
    <MenuRow
      {...props}
      trailing={
        <Text variant="subheading" tabular>
          {quantity}
        </Text>
      }
    />
  );
}
