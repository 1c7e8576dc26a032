import Moon from 'lucide-react-native/icons/moon';
import Palette from 'lucide-react-native/icons/palette';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { appearanceChanged, selectAppearance } from '../../../app/appearanceSlice';
import { MenuRow, OptionSheet } from '../../../design-system';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', description: 'Follows this device', icon: SunMoon },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

export function AppearanceRow() {
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <MenuRow
        title="Appearance"
        icon={Palette}
        value={APPEARANCE_OPTIONS.find((option) => option.value === appearance).label}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        title="Appearance"
        isOpen={isSheetOpen}
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onSelect={(value) => dispatch(appearanceChanged(value))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
