import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';

export function SheetBody({ header, footer, padded, children, style }) {
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = viewportHeight > 0 && contentHeight - viewportHeight > 1;

  return (
    <View style={style}>
      {header && <View style={styles.header}>{header}</View>}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={padded ? styles.paddedContent : styles.content}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.footer, isOverflowing && styles.dividedFooter]}>{footer}</View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  content: { paddingBottom: spacing.md },
  paddedContent: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  dividedFooter: { borderTopColor: colors.border },
}));
