import { useDispatch } from 'react-redux';
import { signOut } from '../../../app/sessionThunks';
import { Button } from '../../../design-system';

export function SignOutButton() {
  const dispatch = useDispatch();
  return <Button label="Sign out" variant="ghost" onPress={() => dispatch(signOut())} />;
}
