import { useContext } from 'react';
import { Button } from '../../../design-system';
import { LinkContext } from '../LinkContext';

/** Offers sign-in on a page that a signed-out client opened from a link. */
export function SignInPrompt() {
  const link = useContext(LinkContext);
  if (!link || link.isSignedIn) return null;
  return (
    <Button
      variant="ghost"
      size="small"
      label="Sign in to see all your documents"
      onPress={link.openMain}
    />
  );
}
