import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTimeZone } from '../../../app/useProfile';
import { Card, MenuRow, OptionSheet, useTheme } from '../../../design-system';
import { DateField } from '../../../forms/DateField';
import { FieldRow } from '../../../forms/FieldRow';
import { getToday } from '../../../lib/dates';
import {
  ALL_TIME_PRESET,
  CUSTOM_PRESET,
  DEFAULT_PRESET,
  formatRange,
  getPresetRange,
  PRESET_OPTIONS,
  setFromDate,
  setToDate,
} from '../ranges';

// A month's name does not fit a half-width field on a small phone.
const DATE_PATTERN = 'M/d/yyyy';

/** `selection` is `{ preset, range }`. */
export function RangePicker({ selection: { preset, range }, onChange }) {
  const { colors } = useTheme();
  const today = getToday(useTimeZone());
  const [isOpen, setIsOpen] = useState(false);
  const isCustom = preset === CUSTOM_PRESET;

  function selectPreset(nextPreset) {
    // Custom dates start from the range on screen, if that has any.
    const customRange = preset === ALL_TIME_PRESET ? getPresetRange(DEFAULT_PRESET, today) : range;
    const nextRange =
      nextPreset === CUSTOM_PRESET ? customRange : getPresetRange(nextPreset, today);
    onChange({ preset: nextPreset, range: nextRange });
  }

  const title = isCustom
    ? 'Your dates'
    : PRESET_OPTIONS.find(({ value }) => value === preset).label;
  return (
    <>
      <Card padded={false}>
        <MenuRow
          aria-label={`Dates, ${title}`}
          icon={CalendarRange}
          title={title}
          subtitle={isCustom || preset === ALL_TIME_PRESET ? undefined : formatRange(range)}
          trailing={<ChevronDown size={18} color={colors.textTertiary} />}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      {isCustom && (
        <FieldRow>
          <DateField
            label="First day"
            pattern={DATE_PATTERN}
            value={range.fromDate}
            onChange={(date) => onChange({ preset, range: setFromDate(range, date) })}
          />
          <DateField
            label="Last day"
            pattern={DATE_PATTERN}
            value={range.toDate}
            onChange={(date) => onChange({ preset, range: setToDate(range, date) })}
          />
        </FieldRow>
      )}
      <OptionSheet
        title="Dates"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={PRESET_OPTIONS}
        value={preset}
        onSelect={selectPreset}
      />
    </>
  );
}
