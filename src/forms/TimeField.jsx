import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import {
  Button,
  createThemedStyles,
  Field,
  PickerField,
  Sheet,
  Text,
  Touchable,
  useHaptics,
} from '../design-system';
import { formatTimeOfDay, MINUTES_PER_DAY } from '../lib/timeOfDay';

const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({
  value: hour,
  label: formatTimeOfDay(hour * 60).replace(':00', ''),
}));
const MINUTE_OPTIONS = [0, 15, 30, 45].map((minute) => ({
  value: minute,
  label: `:${String(minute).padStart(2, '0')}`,
}));

function OptionGrid({ label, options, columnCount, value, onChange }) {
  const styles = useStyles();
  const haptics = useHaptics();

  function selectOption(option) {
    haptics.trigger('selection');
    onChange(option.value);
  }

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => selectOption(option)}
            style={[styles.cell, { width: `${99.9 / columnCount}%` }]}
          >
            <View style={[styles.option, option.value === value && styles.selectedOption]}>
              <Text
                variant="label"
                color={option.value === value ? 'onFill' : 'text'}
                maxFontSizeMultiplier={1.15}
                numberOfLines={1}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

/** Picks a time of day, in minutes after midnight. `onChange` replaces the form's own setter. */
export function FormTimeField({ control, name, label, onChange, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const setValue = onChange ?? field.onChange;
  const hour = Math.floor((field.value % MINUTES_PER_DAY) / 60);
  const minute = field.value % 60;

  return (
    <>
      <PickerField
        label={label}
        icon={Clock}
        valueLabel={formatTimeOfDay(field.value)}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <Sheet
        title={label}
        subtitle={formatTimeOfDay(field.value)}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={<Button label="Done" onPress={() => setIsOpen(false)} />}
      >
        <OptionGrid
          label="Hour"
          options={HOUR_OPTIONS}
          columnCount={6}
          value={hour}
          onChange={(nextHour) => setValue(nextHour * 60 + minute)}
        />
        <OptionGrid
          label="Minutes"
          options={MINUTE_OPTIONS}
          columnCount={4}
          value={minute}
          onChange={(nextMinute) => setValue(hour * 60 + nextMinute)}
        />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { height: sizes.field, padding: 2 },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.neutralTint,
  },
  selectedOption: { backgroundColor: colors.primaryFill },
}));
