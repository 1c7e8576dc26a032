import { useSelector } from 'react-redux';
import { useGetProfileQuery } from '../api/api';
import { selectSession } from '../app/sessionSlice';
import { ChooseAccountScreen } from '../features/auth/screens/ChooseAccountScreen';
import { LoadingProfileScreen } from '../features/auth/screens/LoadingProfileScreen';

function SignedInContent({ componentsByRole }) {
  const { profile, isAccountUnconfirmed } = useSelector(selectSession);
  // The session slice stores each answer, so this subscription keeps the profile current.
  const { error, isFetching, refetch } = useGetProfileQuery();

  if (!profile) return <LoadingProfileScreen error={isFetching ? null : error} onRetry={refetch} />;
  if (isAccountUnconfirmed) return <ChooseAccountScreen />;

  const RoleComponent = componentsByRole[profile.user.role];
  return <RoleComponent />;
}

/** Shows `SignInComponent`, or the component for the signed-in user's role. */
export function SessionGate({ SignInComponent, componentsByRole }) {
  const { token } = useSelector(selectSession);

  if (!token) return <SignInComponent />;
  return <SignedInContent key={token} componentsByRole={componentsByRole} />;
}
