// Sets or changes the password, with the current one or an e-mailed code as proof.
import { useState } from 'react';
import { codeProblem, passwordProblem } from '@flipwren/common/credentials';
import useAction from '../../hooks/useAction';
import useForm from '../../hooks/useForm';
import usePrompts from '../../hooks/usePrompts';
import useSession from '../../hooks/useSession';
import useUser from '../../hooks/useUser';
import CodeField from '../account/CodeField';
import PasswordField from '../account/PasswordField';
import Button from '../Button';
import FormSheet from '../FormSheet';
import Notice from '../Notice';

export default function PasswordSheet({ title, onClose }) {
  const session = useSession();
  const { toast } = usePrompts();
  const { email, hasPassword } = useUser();
  const [byCode, setByCode] = useState(false);
  const byPassword = hasPassword && !byCode;
  const sendCode = useAction(() => session.requestCode(email).then(() => setByCode(true)), { inline: true });

  const form = useForm({
    initial: { password: '', currentPassword: '', code: '' },
    problemsOf: ({ password, code }) => ({
      password: passwordProblem(password),
      code: byCode && codeProblem(code),
    }),
    async onSubmit({ password, currentPassword, code }) {
      try {
        await session.setPassword({
          password,
          ...(byCode ? { code } : currentPassword && { currentPassword }),
        });
      } catch (error) {
        // With no password yet and a sign-in that is no longer fresh, a new code is the only proof.
        if (!hasPassword && error.fields?.currentPassword) return sendCode.run();
        throw error;
      }
      toast('Password saved');
      return onClose();
    },
  });

  const extra = (hasPassword || byCode) && (
    <Button
      variant="link"
      title={byCode ? 'Send a new code' : 'Forgot it? E-mail me a code'}
      busy={sendCode.busy}
      onPress={sendCode.run}
    />
  );
  return (
    <FormSheet title={title} form={form} extra={extra} onClose={onClose}>
      {byCode ? <CodeField email={email} {...form.field('code')} /> : null}
      {byPassword ? <PasswordField label="Current password" {...form.field('currentPassword')} /> : null}
      <PasswordField
        label="New password"
        hint="At least 8 characters. Your other phones will be signed out."
        autoComplete="new-password"
        {...form.field('password')}
      />
      <Notice error={sendCode.error} />
    </FormSheet>
  );
}
