// The Field for a password.
import Field from '../Field';

export default function PasswordField(props) {
  return <Field secureTextEntry autoCapitalize="none" autoComplete="current-password" {...props} />;
}
