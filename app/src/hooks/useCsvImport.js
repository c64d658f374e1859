import { useMemo, useRef, useState } from 'react';
import { importTotals } from '../utils/csv/imported';
import useAccount from './useAccount';
import useJob from './useJob';

/** An import from picking the file, through the preview and its answers, to the `saved` totals. */
export default function useCsvImport() {
  const { stockFiles } = useAccount();
  const [preview, setPreview] = useState(null);
  const [answers, setAnswers] = useState({});
  const [withKnown, setWithKnown] = useState(false);
  const [saved, setSaved] = useState(null);
  const latest = useRef(answers);

  function keepAnswers(next) {
    latest.current = next;
    setAnswers(next);
  }

  // A large file takes a while to read, so an answer given meanwhile has it read once more.
  async function show({ name, text }, watch) {
    const asked = latest.current;
    const reading = await stockFiles.previewImport({ text, answers: asked, ...watch });
    return asked === latest.current ? setPreview({ ...reading, name, text }) : show({ name, text }, watch);
  }

  const choose = useJob(async (stage) => {
    const file = await stockFiles.pickFile();
    if (!file) return;
    setPreview(null);
    setWithKnown(false);
    keepAnswers({});
    const text = await stockFiles.readCsv({ file, ...stage('Opening the file…') });
    await show({ name: file.name, text }, stage('Reading the rows…'));
  });

  const reread = useJob((stage) => show(preview, stage('Reading the rows…')));
  const items = withKnown ? preview?.items : preview?.fresh;
  const totals = useMemo(() => importTotals(items ?? []), [items]);

  const save = useJob(async (stage) => {
    try {
      await stockFiles.saveImport({ items, ...stage('Saving your items…') });
    } catch (error) {
      // Some are in stock now, and the preview must not offer them again.
      setWithKnown(false);
      reread.run();
      throw error;
    }
    setSaved({ ...totals, problems: preview.problems });
    setPreview(null);
  });

  function answer(id, value) {
    keepAnswers({ ...latest.current, [id]: value });
    reread.run();
  }

  /** A field belongs to one column, so giving it to this one takes it from any that was given it before. */
  function assignColumn(index, field) {
    const others = Object.entries(answers.columns ?? {}).map(([at, held]) => [
      at,
      held === field ? null : held,
    ]);
    answer('columns', { ...Object.fromEntries(others), [index]: field });
  }

  return {
    preview,
    items,
    totals,
    answers,
    withKnown,
    saved,
    choose,
    reread,
    save,
    answer,
    assignColumn,
    setWithKnown,
  };
}
