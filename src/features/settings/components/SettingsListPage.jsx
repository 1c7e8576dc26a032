import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { Card, FloatingAddButton, MenuRow, PagedList, Text } from '../../../design-system';
import { useIsAdmin } from '../hooks/useIsAdmin';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { SettingsPage } from './SettingsPage';

/**
 * A list of settings records. Admins add and open them in `formRoute`, which gets the record as
 * the param `paramName`. `getRowProps(item)` returns MenuRow props.
 */
export function SettingsListPage({
  title,
  description,
  endpoint,
  getRowProps,
  empty,
  addLabel,
  formRoute,
  paramName,
}) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const list = usePagedQuery(endpoint);

  function openForm(item) {
    navigation.navigate(formRoute, { [paramName]: item });
  }

  function renderItem({ item }) {
    return (
      <Card padded={false}>
        <MenuRow {...getRowProps(item)} onPress={isAdmin ? () => openForm(item) : undefined} />
      </Card>
    );
  }

  const addAction = isAdmin
    ? { label: addLabel, icon: Plus, onPress: () => openForm() }
    : undefined;
  const hasItems = list.items.length > 0;
  const header = isAdmin ? <Text color="textSecondary">{description}</Text> : <ReadOnlyNotice />;

  return (
    <SettingsPage title={title}>
      <PagedList
        {...list}
        // Read-only rows take no focus, so the list does, for scrolling by keyboard.
        tabIndex={isAdmin ? undefined : 0}
        renderItem={renderItem}
        header={hasItems && header}
        empty={{ ...empty, action: addAction }}
      />
      {addAction && hasItems && <FloatingAddButton {...addAction} />}
    </SettingsPage>
  );
}
