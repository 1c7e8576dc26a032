import FileSearch from 'lucide-react-native/icons/file-search';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { createThemedStyles, EmptyView, ProgressMeter, Text } from '../../../design-system';
import { formatCount } from '../../../lib/numbers';

function describeStep({ step, counts }) {
  if (step === 'preview') {
    return {
      icon: FileSearch,
      title: 'Reading your file',
      message: 'Checking each row for problems and duplicates.',
    };
  }
  return {
    icon: Users,
    title: `Adding ${formatCount(counts.new, 'client')}`,
    message: 'You can leave this screen. They all appear together when it finishes.',
  };
}

export function ImportProgress({ clientImport }) {
  const styles = useStyles();
  const description = describeStep(clientImport);
  return (
    <View style={styles.container}>
      <EmptyView {...description} style={styles.description} />
      <View style={styles.meter}>
        <ProgressMeter value={clientImport.progress} label={description.title} />
        <Text variant="label" color="textSecondary" align="center" tabular>
          {`${Math.round(clientImport.progress * 100)}%`}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { flex: 1, justifyContent: 'center', paddingBottom: spacing.xxl },
  description: { flexGrow: 0, paddingTop: 0, paddingBottom: spacing.xl },
  meter: { alignSelf: 'center', width: 260, gap: spacing.sm },
}));
