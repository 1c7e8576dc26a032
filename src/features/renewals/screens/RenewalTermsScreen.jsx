import { yupResolver } from '@hookform/resolvers/yup';
import { useIsFocused } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { useTimeZone } from '../../../app/useProfile';
import {
  Button,
  Card,
  ChipGroup,
  createThemedStyles,
  FormContent,
  FormTextField,
  Screen,
  ScreenHeader,
  Section,
  StickyFooter,
  Text,
} from '../../../design-system';
import { FormDateField } from '../../../forms/DateField';
import { FieldRow } from '../../../forms/FieldRow';
import { useDiscardConfirmation } from '../../../forms/useDiscardConfirmation';
import { getToday } from '../../../lib/dates';
import { ROUTES } from '../../../navigation/routeNames';
import { EMPTY_TERMS, termsSchema, toTerms } from '../schemas';

// The phones' decimal keypads have no minus sign.
const DIRECTIONS = [
  { value: 'raise', label: 'Raise' },
  { value: 'lower', label: 'Lower' },
];

export function RenewalTermsScreen({ navigation, route }) {
  const { season } = route.params;
  const styles = useStyles();
  const today = getToday(useTimeZone());
  const form = useForm({ defaultValues: EMPTY_TERMS, resolver: yupResolver(termsSchema) });
  const { control, formState } = form;
  const { field: direction } = useController({ control, name: 'direction' });
  // Sending pops this screen from below the review, which must not ask for confirmation.
  const isFocused = useIsFocused();
  useDiscardConfirmation(formState.isDirty && isFocused);
  const percentProps = { control, inputMode: 'decimal', placeholder: '0', suffix: '%' };

  const openReview = form.handleSubmit((values) =>
    navigation.navigate(ROUTES.RenewalReview, {
      terms: toTerms(season, values),
      notes: values.notes,
    }),
  );

  return (
    <Screen>
      <ScreenHeader title={`Renew for ${season}`} onBack={navigation.goBack} />
      <FormContent>
        <Text color="textSecondary">
          Each home gets last season’s items and design again. You choose the homes and see every
          total before anything is sent.
        </Text>
        <Section title="Prices">
          <Card style={styles.card}>
            <ChipGroup
              label="Direction of the price change"
              options={DIRECTIONS}
              value={direction.value}
              onChange={direction.onChange}
            />
            <FormTextField
              {...percentProps}
              name="priceChangePct"
              label={direction.value === 'raise' ? 'Raise prices by' : 'Lower prices by'}
              hint="Clients who own their lights start from your renewal prices."
            />
          </Card>
        </Section>
        <Section title="Early booking">
          <Card style={styles.card}>
            <FieldRow>
              <FormTextField {...percentProps} name="discountPct" label="Discount" />
              <FormDateField
                control={control}
                name="discountDeadline"
                label="Last day"
                minimumDate={today}
                pattern="MMM d"
                placeholder="Choose"
              />
            </FieldRow>
            <Text variant="footnote" color="textSecondary">
              After the last day, the link still works at the full price.
            </Text>
          </Card>
        </Section>
        <FormTextField control={control} name="notes" label="Note to clients" optional multiline />
      </FormContent>
      <StickyFooter>
        <Button label="Preview totals" onPress={() => openReview()} />
      </StickyFooter>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md },
}));
