import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  Card,
  ChipGroup,
  createThemedStyles,
  Divider,
  FormTextField,
  Notice,
  Section,
} from '../../../../design-system';
import { getTaxNote } from '../../documentForm';
import { useLiveTotals } from '../../hooks/useLiveTotals';
import { FieldRow } from '../FieldRow';
import { TotalsSummary } from '../TotalsSummary';

const DISCOUNT_TYPES = [
  { value: 'percent', label: 'Percent' },
  { value: 'amount', label: 'Dollars' },
];

export function PricingSection({ form, projectTypes }) {
  const styles = useStyles();
  const { control } = form;
  const { rates, totals } = useLiveTotals(control);
  const { field: discountType } = useController({ control, name: 'discountType' });
  const projectTypeId = useWatch({ control, name: 'projectTypeId' });
  const taxNote = getTaxNote(
    rates.taxRate,
    projectTypes.find(({ id }) => id === projectTypeId),
  );
  const numberProps = { control, inputMode: 'decimal', placeholder: '0', selectTextOnFocus: true };

  return (
    <Section title="Pricing">
      <Card style={styles.card}>
        <FieldRow>
          <FormTextField {...numberProps} name="taxRate" label="Tax rate" suffix="%" />
          <FormTextField {...numberProps} name="depositPct" label="Deposit" suffix="%" />
        </FieldRow>
        {taxNote && <Notice tone="warning" message={taxNote} />}
        <View style={styles.discount}>
          <FormTextField
            {...numberProps}
            name="discount"
            label="Discount"
            prefix={discountType.value === 'amount' ? '$' : undefined}
            suffix={discountType.value === 'percent' ? '%' : undefined}
            style={styles.discountField}
          />
          <ChipGroup
            label="Discount type"
            options={DISCOUNT_TYPES}
            value={discountType.value}
            onChange={discountType.onChange}
            style={styles.discountTypes}
          />
        </View>
        <Divider />
        <TotalsSummary
          totals={totals}
          taxRate={rates.taxRate}
          discountPct={rates.discountPct}
          depositPct={rates.depositPct}
        />
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  discount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.md,
  },
  discountField: { flexGrow: 1, flexBasis: 110 },
  // Clears the field's label, so that the chips line up with its box.
  discountTypes: { marginTop: 26 },
}));
