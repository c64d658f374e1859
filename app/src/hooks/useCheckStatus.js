import { useStore } from 'zustand';
import { VerdictTones } from '../constants/theme';
import { VERDICT_NAMES } from '../utils/checks';
import { judge } from '../utils/outlook';
import useAccount from './useAccount';
import useSettings from './useSettings';

/** How a check stands: its `judgement` if it has a price, whether it is `running`, and one `word` with its `tone`. */
export default function useCheckStatus(check) {
  const judgement = judge(check, useSettings());
  // While the server is out of reach, each brief new attempt still reads as queued.
  const running = useStore(
    useAccount().queue.store,
    (queue) => !queue.holdUp && queue.running.includes(check.id),
  );
  const status = { judgement, running };

  if (judgement)
    return { ...status, word: VERDICT_NAMES[judgement.verdict], tone: VerdictTones[judgement.verdict] };
  if (check.status === 'failed') return { ...status, word: 'Failed', tone: 'muted' };
  return running
    ? { ...status, word: 'Checking', tone: 'accent' }
    : { ...status, word: 'Queued', tone: 'muted' };
}
