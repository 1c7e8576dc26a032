import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { api } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import {
  Avatar,
  Card,
  CheckMark,
  createThemedStyles,
  Field,
  InlineList,
  MenuRow,
  Text,
  Touchable,
  useTheme,
} from '../../../design-system';
import { toggleItem } from '../../../lib/arrays';
import { getMemberRole } from '../../settings/memberRoles';
import { CREW_COLOURS } from '../crewColours';
import { WEEKDAY_LABELS } from '../crewSummary';

export function ColourField({ control }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { field } = useController({ control, name: 'colour' });
  return (
    <Field label="Color">
      <View role="radiogroup" aria-label="Color" style={styles.swatches}>
        {Object.entries(CREW_COLOURS).map(([colour, { label, hex }]) => (
          <Touchable
            key={colour}
            role="radio"
            aria-label={label}
            aria-checked={colour === field.value}
            hitSlop={2}
            onPress={() => field.onChange(colour)}
            style={styles.swatchTarget}
          >
            <View style={[styles.swatch, { backgroundColor: hex }]}>
              {colour === field.value && <Check size={18} strokeWidth={3} color={colors.onFill} />}
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

function DayToggle({ label, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      hitSlop={2}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text variant="captionStrong" color={isSelected ? 'onFill' : 'textSecondary'}>
        {label}
      </Text>
    </Touchable>
  );
}

export function WorkDaysField({ control }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'workDays' });
  return (
    <Field label="Working days" error={fieldState.error?.message}>
      <View style={styles.days}>
        {WEEKDAY_LABELS.map((label, index) => (
          <DayToggle
            key={label}
            label={label}
            isSelected={field.value.includes(index + 1)}
            onPress={() => field.onChange(toggleItem(field.value, index + 1))}
          />
        ))}
      </View>
    </Field>
  );
}

export function MembersField({ control }) {
  const { field, fieldState } = useController({ control, name: 'memberIds' });
  const users = usePagedQuery(api.endpoints.listUsers);
  const isMember = (user) => field.value.includes(user.id);
  const candidates = users.items.filter((user) => user.active || isMember(user));

  return (
    <Field label="Members" hint="They see this crew's jobs." error={fieldState.error?.message}>
      <Card padded={false}>
        <InlineList
          {...users}
          items={candidates}
          gap={0}
          empty={{ icon: Users, title: 'No staff yet' }}
          renderItem={(user) => (
            <MenuRow
              role="checkbox"
              aria-checked={isMember(user)}
              title={user.name}
              subtitle={user.active ? getMemberRole(user.role).label : 'Deactivated'}
              leading={<Avatar name={user.name} size={36} />}
              trailing={<CheckMark isChecked={isMember(user)} />}
              onPress={() => field.onChange(toggleItem(field.value, user.id))}
            />
          )}
        />
      </Card>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  swatches: { flexDirection: 'row' },
  swatchTarget: { flex: 1, maxWidth: 52, height: sizes.touchTarget, justifyContent: 'center' },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  days: { flexDirection: 'row', gap: spacing.xs },
  day: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedDay: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
}));
