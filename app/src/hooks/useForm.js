import { useState } from 'react';
import useAction from './useAction';

/**
 * A small form. `problemsOf(values)` gives `{ field: sentence or null }`; problems show once the user has tried
 * to submit, beside the server's own for that field. `failure` is an error that belongs to no field.
 */
export default function useForm({ initial, problemsOf, onSubmit }) {
  const [values, setValues] = useState(initial);
  const [tried, setTried] = useState(false);
  const problems = problemsOf(values);
  const action = useAction(() => onSubmit(values), { inline: true });
  const refused = action.error?.fields ?? {};

  function submit() {
    setTried(true);
    if (!Object.values(problems).some(Boolean)) action.run();
  }

  function set(name, value) {
    action.clearError();
    setValues((before) => ({ ...before, [name]: value }));
  }

  /** The props of the Field for `name`. */
  const field = (name) => ({
    value: values[name],
    onChangeText: (text) => set(name, text),
    onSubmitEditing: submit,
    error: (tried && problems[name]) || refused[name],
  });

  const failure = Object.keys(refused).some((name) => name in values) ? null : action.error;
  return { values, set, field, submit, busy: action.busy, failure };
}
