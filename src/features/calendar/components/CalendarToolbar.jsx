import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  IconButton,
  OptionSheet,
  Text,
  Touchable,
  useTheme,
} from '../../../design-system';
import { CrewDot } from '../../crews/components/CrewMarks';
import { createCrewOptions } from '../../crews/components/CrewSelectField';

const VIEW_LABELS = { day: 'Day', week: 'Week', list: 'List' };
const ALL_CREWS = 'All crews';

function ViewSwitch({ value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="View" style={styles.track}>
      {Object.entries(VIEW_LABELS).map(([view, label]) => (
        <Touchable
          key={view}
          role="radio"
          aria-checked={view === value}
          onPress={() => onChange(view)}
          style={styles.segment}
        >
          <View style={[styles.thumb, view === value && styles.selectedThumb]}>
            <Text
              variant="label"
              color={view === value ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

function CrewFilter({ crews, crew, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const label = crew?.name ?? ALL_CREWS;
  return (
    <>
      <Touchable
        aria-label={`Crew filter, ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.filter}
      >
        {crew && <CrewDot crew={crew} />}
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.filterLabel}
        >
          {label}
        </Text>
        <ChevronDown size={16} color={colors.textTertiary} />
      </Touchable>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Show jobs for"
        options={createCrewOptions(crews, ALL_CREWS)}
        value={crew?.id ?? null}
        onSelect={onChange}
      />
    </>
  );
}

/** The Today button shows only when `onPressToday` is given. */
export function CalendarToolbar({ view, onChangeView, crews, crew, onChangeCrew, onPressToday }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <ViewSwitch value={view} onChange={onChangeView} />
      <View style={styles.filterSlot}>
        {crews.length > 0 && <CrewFilter crews={crews} crew={crew} onChange={onChangeCrew} />}
      </View>
      {onPressToday && (
        <IconButton
          icon={CalendarCheck}
          label="Go to today"
          variant="tinted"
          onPress={onPressToday}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.track },
  segment: { minWidth: 50, height: sizes.touchTarget, padding: 3 },
  thumb: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: 9,
  },
  selectedThumb: { backgroundColor: colors.surface, boxShadow: shadows.card },
  filterSlot: { flex: 1 },
  filter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  filterLabel: { flex: 1 },
}));
