import { useNavigation } from '@react-navigation/native';
import { Screen, ScreenHeader } from '../../../design-system';

export function SettingsPage({ title, children }) {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      {children}
    </Screen>
  );
}
