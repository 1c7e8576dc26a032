import { useController } from 'react-hook-form';
import { useTimeZone } from '../../../app/useProfile';
import { Card, ChipGroup, createThemedStyles, Field, Section } from '../../../design-system';
import { getToday } from '../../../lib/dates';
import { OWNERSHIPS } from '../ownerships';

/** An estimate's season and ownership. Until one is chosen, the server's default is shown. */
export function SeasonFields({ control, isSeasonFixed }) {
  const styles = useStyles();
  const currentYear = Number(getToday(useTimeZone()).slice(0, 4));
  const { field: season, formState } = useController({ control, name: 'season' });
  const { field: ownership } = useController({ control, name: 'ownership' });
  const savedSeason = formState.defaultValues.season ?? currentYear;
  const seasons = [...new Set([savedSeason, currentYear - 1, currentYear, currentYear + 1])].sort();
  const ownershipValue = ownership.value ?? 'leased';

  return (
    <Section title="Season and lights">
      <Card style={styles.card}>
        {!isSeasonFixed && (
          <Field label="Season">
            <ChipGroup
              label="Season"
              options={seasons.map((value) => ({ value, label: String(value) }))}
              value={season.value ?? currentYear}
              onChange={season.onChange}
            />
          </Field>
        )}
        <Field label="Lights" hint={OWNERSHIPS[ownershipValue].hint}>
          <ChipGroup
            label="Lights"
            options={Object.entries(OWNERSHIPS).map(([value, { label }]) => ({ value, label }))}
            value={ownershipValue}
            onChange={ownership.onChange}
          />
        </Field>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md },
}));
