// Sets or changes the password.
import { passwordProblem } from '@flipwren/common/credentials';
import useAccount from '../../hooks/useAccount';
import useForm from '../../hooks/useForm';
import usePrompts from '../../hooks/usePrompts';
import Field from '../Field';
import FormSheet from '../FormSheet';

export default function PasswordSheet({ title, hasPassword, onClose }) {
  const { preferences } = useAccount();
  const { toast } = usePrompts();
  const form = useForm({
    initial: { password: '', ...(hasPassword && { currentPassword: '' }) },
    problemsOf: ({ password }) => ({ password: passwordProblem(password) }),
    async onSubmit({ password, currentPassword }) {
      await preferences.setPassword({ password, ...(currentPassword && { currentPassword }) });
      onClose();
      toast('Password saved');
    },
  });

  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      {'currentPassword' in form.values ? (
        <Field
          label="Current password"
          hint="Not needed within 10 minutes of signing in with a code."
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          {...form.field('currentPassword')}
        />
      ) : null}
      <Field
        label="New password"
        hint="At least 8 characters. Your other phones will be signed out."
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
        {...form.field('password')}
      />
    </FormSheet>
  );
}
