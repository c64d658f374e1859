// Shows the app's dialogs, one at a time, and its toasts. Screens reach them through usePrompts.
import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { PromptContext } from '../context/PromptContext';
import Dialog from './Dialog';
import Toast from './Toast';

const TOAST_MS = 2200;
const CANCEL = { title: 'Cancel', variant: 'link', value: null };

export default function PromptProvider({ children }) {
  const [dialogs, setDialogs] = useState([]);
  const [toast, setToast] = useState(null);

  useEffect(() => {
    const timer = toast && setTimeout(() => setToast(null), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const prompts = useMemo(() => {
    const ask = (words, choices) =>
      new Promise((resolve) => setDialogs((waiting) => [...waiting, { words, choices, resolve }]));
    const choose = ({ choices, ...words }) => ask(words, [...choices, CANCEL]);
    return {
      /** `{ title, message }` with an OK button. */
      tell: (words) => ask(words, [{ title: 'OK' }]),
      /** Resolves to the chosen one of `choices`' `value`, or null. */
      choose,
      /** Resolves to whether the user tapped `action`. */
      confirm: ({ action, danger, ...words }) =>
        choose({
          ...words,
          choices: [{ title: action, variant: danger ? 'danger' : 'primary', value: true }],
        }).then(Boolean),
      toast(text) {
        setToast({ text });
        AccessibilityInfo.announceForAccessibility(text);
      },
    };
  }, []);

  const [dialog] = dialogs;
  function answer(value) {
    setDialogs((waiting) => waiting.filter((other) => other !== dialog));
    dialog.resolve(value);
  }

  return (
    <PromptContext value={prompts}>
      {children}
      {toast ? <Toast text={toast.text} /> : null}
      {dialog ? <Dialog {...dialog.words} choices={dialog.choices} onAnswer={answer} /> : null}
    </PromptContext>
  );
}
