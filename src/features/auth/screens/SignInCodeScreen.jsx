import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useVerifyCodeMutation } from '../../../api/api';
import { signedIn } from '../../../app/sessionSlice';
import { Button } from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useSubmit } from '../../../forms/useSubmit';
import { CodeField } from '../components/CodeField';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { SignInLayout } from '../components/SignInLayout';
import { codeFormSchema } from '../schemas';

export function SignInCodeScreen({ navigation, route }) {
  const { email } = route.params;
  const dispatch = useDispatch();
  const [verifyCode] = useVerifyCodeMutation();
  const form = useForm({
    defaultValues: { code: '' },
    resolver: yupResolver(codeFormSchema),
  });

  const { submit, isSubmitting, submitError } = useSubmit(form, async ({ code }) => {
    const { token } = await verifyCode({ body: { email, code } }).unwrap();
    dispatch(signedIn(token));
  });

  return (
    <SignInLayout title="Check your email" message={`Enter the code we sent to ${email}.`}>
      <SubmitErrorNotice error={submitError} onRetry={submit} />
      <CodeField control={form.control} name="code" onComplete={submit} />
      <Button label="Sign in" loading={isSubmitting} onPress={submit} />
      <View style={styles.secondaryActions}>
        <Button label="Change email" variant="ghost" size="small" onPress={navigation.goBack} />
        <ResendCodeButton email={email} onResent={() => form.reset()} />
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  // Negative margins align the ghost buttons' labels with the card's content.
  secondaryActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -12,
    marginVertical: -8,
  },
});
