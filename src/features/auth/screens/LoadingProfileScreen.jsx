import { ActivityIndicator } from 'react-native';
import { Notice, useTheme } from '../../../design-system';
import { SignInLayout } from '../components/SignInLayout';
import { SignOutButton } from '../components/SignOutButton';

/** Shown between receiving a token and receiving its profile. */
export function LoadingProfileScreen({ error, onRetry }) {
  const { colors } = useTheme();

  return (
    <SignInLayout title="Signing you in" footer={error && <SignOutButton />}>
      {error ? (
        <Notice
          tone="danger"
          message={error.message}
          action={{ label: 'Retry', onPress: onRetry }}
        />
      ) : (
        <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
      )}
    </SignInLayout>
  );
}
