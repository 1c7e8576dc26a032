import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useGetImportQuery, useUpdateImportMutation } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import {
  Badge,
  ListSkeleton,
  MenuGroup,
  MenuRow,
  OptionSheet,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
} from '../../../design-system';
import { useDiscardConfirmation } from '../../../forms/useDiscardConfirmation';
import { useSubmit } from '../../../forms/useSubmit';
import { SaveFooter } from '../../clients/components/SaveFooter';
import { FIELD_OPTIONS, getColumnTitle, getFieldLabel } from '../importText';

function ColumnRow({ column, onPress }) {
  const title = getColumnTitle(column);
  const label = getFieldLabel(column.field);
  return (
    <MenuRow
      aria-label={`${title}, ${label}`}
      title={title}
      subtitle={column.example || 'Empty'}
      trailing={<Badge label={label} tone={column.field ? 'primary' : 'neutral'} />}
      onPress={onPress}
    />
  );
}

function ColumnsForm({ clientImport, navigation }) {
  const [updateImport] = useUpdateImportMutation();
  const form = useForm({ defaultValues: { columns: clientImport.columns } });
  const columns = useWatch({ control: form.control, name: 'columns' });
  const [openIndex, setOpenIndex] = useState(null);
  const openColumn = columns[openIndex];
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);

  const submission = useSubmit(form, async (values) => {
    const body = { columns: values.columns.map(({ index, field }) => ({ index, field })) };
    await updateImport({ id: clientImport.id, body }).unwrap();
    allowLeaving();
    navigation.goBack();
  });

  function setOpenColumnField(field) {
    const nextColumns = columns.map((column) =>
      column === openColumn ? { ...column, field } : column,
    );
    form.setValue('columns', nextColumns, { shouldDirty: true });
  }

  return (
    <>
      <ScrollContent>
        <Text color="textSecondary">Tap a column to change what it's imported as.</Text>
        <MenuGroup>
          {columns.map((column, index) => (
            <ColumnRow key={column.index} column={column} onPress={() => setOpenIndex(index)} />
          ))}
        </MenuGroup>
      </ScrollContent>
      <SaveFooter label="Update preview" form={form} submission={submission} />
      <OptionSheet
        isOpen={Boolean(openColumn)}
        title={openColumn && getColumnTitle(openColumn)}
        subtitle={openColumn?.example}
        options={FIELD_OPTIONS}
        value={openColumn?.field}
        onSelect={setOpenColumnField}
        onClose={() => setOpenIndex(null)}
      />
    </>
  );
}

export function ImportColumnsScreen({ navigation, route: { params } }) {
  const query = useGetImportQuery({ id: params.importId });
  return (
    <Screen>
      <ScreenHeader
        title="Match columns"
        subtitle={query.data?.fileName}
        onBack={navigation.goBack}
      />
      <QueryView
        query={query}
        skeleton={
          <ScrollContent>
            <ListSkeleton />
          </ScrollContent>
        }
      >
        {(clientImport) => <ColumnsForm clientImport={clientImport} navigation={navigation} />}
      </QueryView>
    </Screen>
  );
}
