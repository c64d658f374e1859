// A Button that copies `text`, and says so for two seconds. `what` names the text for screen readers.
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { setStringAsync } from 'expo-clipboard';
import useAction from '../../hooks/useAction';
import { UserError } from '../../utils/errors';
import Button from '../Button';

const CONFIRM_MS = 2000;

export default function CopyButton({ text, what, title = 'Copy', onCopied, ...button }) {
  const [copied, setCopied] = useState(false);
  useEffect(() => {
    const timer = copied && setTimeout(() => setCopied(false), CONFIRM_MS);
    return () => clearTimeout(timer);
  }, [copied]);

  const copy = useAction(async () => {
    if (!(await setStringAsync(text).catch(() => false))) {
      throw new UserError('That couldn’t be copied. Press and hold the text to select it yourself.');
    }
    setCopied(true);
    AccessibilityInfo.announceForAccessibility(`Copied ${what}`);
    onCopied();
  });

  return (
    <Button
      icon={copied ? 'checkmark' : 'copy-outline'}
      title={copied ? 'Copied' : title}
      label={`${copied ? 'Copied' : 'Copy'} ${what}`}
      onPress={copy.run}
      {...button}
    />
  );
}
