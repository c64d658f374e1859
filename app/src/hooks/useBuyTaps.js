import { useEffect, useRef } from 'react';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { isBuy } from '../utils/checks';
import useSettings from './useSettings';

/** Gives a haptic tap when one of these checks, waiting a moment ago, comes back as a Buy. */
export default function useBuyTaps(checks) {
  const settings = useSettings();
  const waiting = useRef(new Set());

  useEffect(() => {
    const answered = checks.filter((check) => check.status === 'done' && waiting.current.has(check.id));
    waiting.current = new Set(checks.filter((check) => check.status === 'queued').map((check) => check.id));
    if (answered.some((check) => isBuy(check, settings))) {
      // A phone with no motor refuses, and the strip shows the Buy anyway.
      notificationAsync(NotificationFeedbackType.Success).catch(() => {});
    }
  }, [checks, settings]);
}
