// Signing in by e-mailed code or password. The first code for an address creates its account.
import { useState } from 'react';
import { useStore } from 'zustand';
import Brand from '../components/account/Brand';
import CodeForm from '../components/account/CodeForm';
import EmailForm from '../components/account/EmailForm';
import Button from '../components/Button';
import Column from '../components/Column';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import useSession from '../hooks/useSession';

export default function SignInScreen({ navigation }) {
  const expiredEmail = useStore(useSession().store, (state) => state.expiredEmail);
  const [{ email, codeSent }, setStep] = useState({ email: expiredEmail ?? '', codeSent: false });

  return (
    <Screen headerless>
      <Brand />
      {expiredEmail ? (
        <Notice text="Please sign in again. Your checks and stock are safe on this phone." />
      ) : null}
      {codeSent ? (
        <CodeForm email={email} onBack={() => setStep({ email, codeSent: false })} />
      ) : (
        <EmailForm email={email} onCodeSent={(address) => setStep({ email: address, codeSent: true })} />
      )}
      <Column grow />
      <Button variant="link" small title="Privacy" onPress={() => navigation.navigate('Privacy')} />
    </Screen>
  );
}
