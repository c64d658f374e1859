// The first step of signing in: an address, and either a password or a request for a code.
import { cleanEmail, emailProblem } from '@flipwren/common/credentials';
import useForm from '../../hooks/useForm';
import useSession from '../../hooks/useSession';
import Button from '../Button';
import Field from '../Field';
import Notice from '../Notice';
import PasswordField from './PasswordField';

export default function EmailForm({ email: firstEmail, onCodeSent }) {
  const session = useSession();
  const form = useForm({
    initial: { email: firstEmail, password: '', byPassword: false },
    problemsOf: ({ email, password, byPassword }) => ({
      email: emailProblem(email),
      password: byPassword && !password ? 'Enter your password.' : null,
    }),
    onSubmit: ({ email, password, byPassword }) =>
      byPassword
        ? session.signIn({ email, password })
        : session.requestCode(email).then(() => onCodeSent(cleanEmail(email))),
  });
  const { byPassword } = form.values;

  return (
    <>
      <Field
        label="E-mail address"
        hint={byPassword ? null : 'New here? Your first code creates your account.'}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('email')}
      />
      {byPassword ? (
        <PasswordField
          label="Password"
          hint="Forgot it? Sign in with a code, then set a new one in Settings."
          {...form.field('password')}
        />
      ) : null}
      <Notice error={form.failure} />
      <Button title={byPassword ? 'Sign in' : 'E-mail me a code'} busy={form.busy} onPress={form.submit} />
      <Button
        variant="link"
        title={byPassword ? 'Use a code instead' : 'Use a password instead'}
        onPress={() => form.set('byPassword', !byPassword)}
      />
    </>
  );
}
