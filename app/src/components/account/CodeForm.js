// The second step of signing in: the code from the e-mail.
import { codeProblem } from '@flipwren/common/credentials';
import useAction from '../../hooks/useAction';
import useForm from '../../hooks/useForm';
import usePrompts from '../../hooks/usePrompts';
import useSession from '../../hooks/useSession';
import Button from '../Button';
import Notice from '../Notice';
import Row from '../Row';
import CodeField from './CodeField';

export default function CodeForm({ email, onBack }) {
  const session = useSession();
  const { toast } = usePrompts();
  const form = useForm({
    initial: { code: '' },
    problemsOf: ({ code }) => ({ code: codeProblem(code) }),
    onSubmit: ({ code }) => session.signIn({ email, code }),
  });
  const resend = useAction(async () => {
    await session.requestCode(email);
    toast('A new code is on its way');
  });

  return (
    <>
      <CodeField email={email} {...form.field('code')} />
      <Notice error={form.failure} />
      <Button title="Sign in" busy={form.busy} onPress={form.submit} />
      <Row spread wrap>
        <Button variant="link" small title="Change address" onPress={onBack} />
        <Button variant="link" small title="Send a new code" busy={resend.busy} onPress={resend.run} />
      </Row>
    </>
  );
}
