import { Card, createThemedStyles, Divider, Section, Text } from '../../../design-system';
import { LineItemList } from './LineItemList';
import { TotalsSummary } from './TotalsSummary';

/** The items, totals and notes of a saved document. */
export function DocumentPricing({ document }) {
  const styles = useStyles();
  const { items, taxRate, taxNote, discountPct, depositPct, notes } = document;

  return (
    <>
      <Section title="Items">
        <Card style={styles.card}>
          {items.length === 0 ? (
            <Text color="textSecondary" style={styles.emptyMessage}>
              No items yet. Choose Edit to add some.
            </Text>
          ) : (
            <LineItemList items={items} />
          )}
          <Divider style={styles.divider} />
          <TotalsSummary
            totals={document}
            taxRate={taxRate}
            taxNote={taxNote}
            discountPct={discountPct}
            depositPct={depositPct}
          />
        </Card>
      </Section>
      {Boolean(notes) && (
        <Section title="Notes to client">
          <Card>
            <Text color="textSecondary">{notes}</Text>
          </Card>
        </Section>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  emptyMessage: { paddingVertical: spacing.md },
  divider: { marginBottom: spacing.sm },
}));
