import { useNavigation } from '@react-navigation/native';
import { useCommitImportMutation } from '../../../api/api';
import { Button, StickyFooter, Text } from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { formatCount } from '../../../lib/numbers';

function FooterNote({ text }) {
  return (
    <Text variant="footnote" color="textSecondary" align="center">
      {text}
    </Text>
  );
}

export function CommitFooter({ clientImport }) {
  const navigation = useNavigation();
  const [commitImport, { error, isLoading }] = useCommitImportMutation();
  const { id, status, counts } = clientImport;
  const commit = () => commitImport({ id });

  if (counts.new === 0) {
    return (
      <StickyFooter>
        <FooterNote text="This file has no new clients to add." />
        <Button
          label="Choose another file"
          variant="secondary"
          onPress={() => navigation.goBack()}
        />
      </StickyFooter>
    );
  }
  return (
    <StickyFooter>
      <SubmitErrorNotice error={error ?? (status === 'failed' && clientImport)} onRetry={commit} />
      {counts.problem > 0 && (
        <FooterNote
          text={`${formatCount(counts.problem, 'row with a problem', 'rows with problems')} will be left out.`}
        />
      )}
      <Button
        label={`Import ${formatCount(counts.new, 'client')}`}
        loading={isLoading}
        onPress={commit}
      />
    </StickyFooter>
  );
}
