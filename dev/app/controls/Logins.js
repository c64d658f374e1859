// The test logins, and the latest sign-in code from the loopback inbox.
import { TEST_LOGINS } from '../../test-logins';
import { CONTROL_URL } from '../browser/addresses';
import { seedAccount } from '../seeding';

export default function Logins({ services, mail }) {
  async function enter({ email, password }) {
    const signIn = () => services.api.send('POST', '/auth/login', { body: { email, password } });
    // The account may have been deleted, or its password changed, while trying the app.
    const remake = () => fetch(`${CONTROL_URL}/test-logins`, { method: 'POST' });
    await seedAccount(services, await signIn().catch(() => remake().then(signIn)));
    window.location.reload();
  }

  return (
    <section>
      <h3>Test logins</h3>
      {TEST_LOGINS.map((login) => (
        <p key={login.email} className="login">
          <span>
            <code>{login.email}</code> / <code>{login.password}</code>
          </span>
          <button onClick={() => enter(login)}>Enter as {login.plan}</button>
        </p>
      ))}
      {mail ? (
        <p>
          Code mailed to {mail.to}: <code className="code">{mail.code}</code>
        </p>
      ) : (
        <small>Or ask for a code for any address, and it shows here.</small>
      )}
    </section>
  );
}
