import { useState } from 'react';
import { useSearchRecordsQuery } from '../../../api/api';
import {
  ErrorView,
  ListSkeleton,
  Screen,
  ScreenHeader,
  ScrollContent,
  SearchField,
} from '../../../design-system';
import { SearchHints } from '../components/SearchHints';
import { SearchResults } from '../components/SearchResults';

const MAX_SEARCH_LENGTH = 300;

function SearchOutcome({ text }) {
  // `data` keeps the previous text's results while new ones load, so typing does not flicker.
  const { data, error, isFetching, refetch } = useSearchRecordsQuery({ text });

  if (error && !isFetching) return <ErrorView compact error={error} onRetry={refetch} />;
  return data ? <SearchResults results={data} /> : <ListSkeleton rowCount={4} />;
}

export function SearchScreen({ navigation }) {
  const [text, setText] = useState('');

  return (
    <Screen>
      <ScreenHeader title="Search" onBack={navigation.goBack}>
        <SearchField
          autoFocus
          label="Search everything"
          placeholder="Name, address, phone or number"
          maxLength={MAX_SEARCH_LENGTH}
          onSearch={setText}
        />
      </ScreenHeader>
      <ScrollContent automaticallyAdjustKeyboardInsets>
        {text ? <SearchOutcome text={text} /> : <SearchHints />}
      </ScrollContent>
    </Screen>
  );
}
