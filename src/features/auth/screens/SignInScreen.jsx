import { yupResolver } from '@hookform/resolvers/yup';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { useRequestCodeMutation } from '../../../api/api';
import { selectSession } from '../../../app/sessionSlice';
import { Button, FormTextField, Notice, Text } from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useSubmit } from '../../../forms/useSubmit';
import { ROUTES } from '../../../navigation/routeNames';
import { SignInLayout } from '../components/SignInLayout';
import { emailFormSchema } from '../schemas';

export function SignInScreen({ navigation }) {
  const { hasExpired } = useSelector(selectSession);
  const [requestCode] = useRequestCodeMutation();
  const form = useForm({ defaultValues: { email: '' }, resolver: yupResolver(emailFormSchema) });

  const { submit, isSubmitting, submitError } = useSubmit(form, async ({ email }) => {
    await requestCode({ body: { email } }).unwrap();
    navigation.navigate(ROUTES.SignInCode, { email });
  });

  return (
    <SignInLayout
      title="Sign in"
      message="We'll email you a six-digit code."
      footer={
        <Text variant="footnote" color="textTertiary" align="center">
          Use the email your lighting company has for you.
        </Text>
      }
    >
      {hasExpired && !submitError && <Notice message="Your session ended. Sign in again." />}
      <SubmitErrorNotice error={submitError} onRetry={submit} />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        icon={Mail}
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button label="Send code" loading={isSubmitting} onPress={submit} />
    </SignInLayout>
  );
}
