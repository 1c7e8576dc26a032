import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionSheet, createThemedStyles, QuickAction } from '../../../design-system';

/** A row of `quickActions`, with `moreActions` in a sheet. Falsy entries are skipped. */
export function DocumentActions({ quickActions, moreActions, disabled }) {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sheetActions = moreActions.filter(Boolean);

  return (
    <View style={styles.row}>
      {quickActions.filter(Boolean).map((action) => (
        <QuickAction key={action.label} disabled={disabled} {...action} />
      ))}
      {sheetActions.length > 0 && (
        <QuickAction
          icon={Ellipsis}
          label="More"
          tone="neutral"
          disabled={disabled}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <ActionSheet
        title="More actions"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={sheetActions}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
}));
