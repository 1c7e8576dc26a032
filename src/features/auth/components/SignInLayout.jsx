import { View } from 'react-native';
import { createThemedStyles, FormContent, Screen, Text } from '../../../design-system';
import { SignInHero } from './SignInHero';

/** The night sky with a raised card. `footer` is shown below the card. */
export function SignInLayout({ title, message, footer, children }) {
  const styles = useStyles();

  return (
    <Screen edges={[]} role="main" statusBarStyle="light-content">
      <FormContent padded={false} gap={0} contentStyle={styles.content}>
        <SignInHero />
        <View style={styles.column}>
          <View style={styles.card}>
            <View style={styles.heading}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {Boolean(message) && <Text color="textSecondary">{message}</Text>}
            </View>
            {children}
          </View>
          {footer}
        </View>
      </FormContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  content: { maxWidth: '100%' },
  column: {
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    gap: spacing.lg,
    marginTop: -spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  card: {
    gap: spacing.lg,
    padding: 20,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.raised,
  },
  heading: { gap: spacing.xs },
}));
