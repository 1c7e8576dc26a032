import { FormTextField, Section, Text } from '../../../design-system';
import { FieldRow } from '../../../forms/FieldRow';
import { LIGHT_TYPES } from '../../../lib/lightTypes';
import { CompanyFormPage } from '../components/CompanyFormPage';
import { getTradeDefaultsValues, tradeDefaultsSchema } from '../tradeDefaultsForm';

function BulbFields({ lightType: { value, label }, ...fieldProps }) {
  return (
    <FieldRow>
      <FormTextField
        {...fieldProps}
        name={`lightingDefaults.${value}.spacingInches`}
        label={`${label} spacing`}
        suffix="in"
        inputMode="decimal"
      />
      <FormTextField
        {...fieldProps}
        name={`lightingDefaults.${value}.watts`}
        label={`${label} ${value === 'icicle' ? 'drop' : 'bulb'}`}
        suffix="W"
        inputMode="decimal"
      />
    </FieldRow>
  );
}

export function TradeDefaultsScreen() {
  return (
    <CompanyFormPage
      title="Trade defaults"
      schema={tradeDefaultsSchema}
      getDefaultValues={getTradeDefaultsValues}
    >
      {(fieldProps) => (
        <>
          <Section title="Bulbs and cord">
            <Text variant="footnote" color="textSecondary">
              Every cut list uses these. New mockups use the C9 and C7 spacing.
            </Text>
            {LIGHT_TYPES.map((lightType) => (
              <BulbFields key={lightType.value} lightType={lightType} {...fieldProps} />
            ))}
            <FormTextField
              {...fieldProps}
              name="lightingDefaults.extraCordPct"
              label="Extra cord"
              hint="Added to each cut."
              suffix="%"
              inputMode="decimal"
            />
          </Section>
          <Section title="Load limits">
            <Text variant="footnote" color="textSecondary">
              Crews see a warning above these. Check the ratings on your own lights.
            </Text>
            <FormTextField
              {...fieldProps}
              name="lightingDefaults.maxBulbsPerFeed"
              label="C9 or C7 on one feed"
              suffix="bulbs"
              inputMode="numeric"
            />
            <FormTextField
              {...fieldProps}
              name="lightingDefaults.maxConnectedMiniWatts"
              label="Minis connected end to end"
              suffix="W"
              inputMode="numeric"
            />
            <FormTextField
              {...fieldProps}
              name="lightingDefaults.maxCircuitWatts"
              label="One circuit"
              hint="1,440 W is 80% of a 15 A circuit."
              suffix="W"
              inputMode="numeric"
            />
          </Section>
          <Section title="Job times">
            <FormTextField
              {...fieldProps}
              name="installMinutesPerFoot"
              label="Install time per foot"
              hint="For one installer. A crew of two takes half as long."
              suffix="min"
              inputMode="decimal"
            />
            <FormTextField
              {...fieldProps}
              name="takedownLabourPct"
              label="Takedown time"
              hint="As a share of the install time."
              suffix="%"
              inputMode="decimal"
            />
          </Section>
        </>
      )}
    </CompanyFormPage>
  );
}
