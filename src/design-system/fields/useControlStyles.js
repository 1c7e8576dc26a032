import { createThemedStyles } from '../theme/createThemedStyles';

/** Styles shared by the boxes of TextField and PickerField. */
export const useControlStyles = createThemedStyles(({ colors, fonts, radii, sizes, spacing }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryTint}` },
  invalid: { borderColor: colors.danger },
  readOnly: { backgroundColor: colors.neutralTint },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
  value: { flex: 1 },
}));
