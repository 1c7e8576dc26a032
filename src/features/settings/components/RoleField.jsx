import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Field, MenuGroup, MenuRow, useTheme } from '../../../design-system';
import { MEMBER_ROLES } from '../memberRoles';

export function RoleField({ control, hint, disabled }) {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name: 'role' });

  function renderRole({ value, label, description, icon, tone }) {
    const isSelected = value === field.value;
    return (
      <MenuRow
        key={value}
        role="radio"
        aria-checked={isSelected}
        title={label}
        subtitle={description}
        icon={icon}
        tone={tone}
        disabled={disabled && !isSelected}
        trailing={
          isSelected ? (
            <CircleCheck size={22} color={colors.primary} />
          ) : (
            <Circle size={22} color={colors.controlOff} />
          )
        }
        onPress={() => field.onChange(value)}
      />
    );
  }

  return (
    <Field label="Role" hint={hint} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label="Role">
        <MenuGroup>{MEMBER_ROLES.map(renderRole)}</MenuGroup>
      </View>
    </Field>
  );
}
