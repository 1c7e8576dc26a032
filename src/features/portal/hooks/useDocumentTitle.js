import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Sets the browser tab's title while the screen is focused. It has no effect on a phone. */
export function useDocumentTitle(documentTitle) {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ documentTitle });
  }, [documentTitle, navigation]);
}
