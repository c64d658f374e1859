// The Field for a code that was just mailed to `email`.
import Field from '../Field';

export default function CodeField({ email, ...props }) {
  return (
    <Field
      label="Six-digit code"
      hint={`Sent to ${email}. It works for 10 minutes.`}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      {...props}
    />
  );
}
