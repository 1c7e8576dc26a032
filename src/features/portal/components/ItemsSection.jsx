import { Card, createThemedStyles, Section } from '../../../design-system';
import { LineItemList } from '../../documents/components/LineItemList';

export function ItemsSection({ items }) {
  const styles = useStyles();
  if (items.length === 0) return null;
  return (
    <Section title="What's included">
      <Card style={styles.card}>
        <LineItemList items={items} />
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { paddingVertical: spacing.xs },
}));
