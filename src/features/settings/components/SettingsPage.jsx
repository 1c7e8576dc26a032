import { useNavigation } from '@react-navigation/native';
import { Screen, ScreenHeader } from '../../../design-system';

export function SettingsPage({ title, large, children }) {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader large={large} title={title} onBack={navigation.goBack} />
      {children}
    </Screen>
  );
}
