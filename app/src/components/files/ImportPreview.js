// What an import would save, before it does: the items, the rows left out, and how each column was read.
import { useMemo, useState } from 'react';
import { counted, numeral } from '../../services/formats';
import { quoted } from '../../utils/csv/words';
import Button from '../Button';
import Card from '../Card';
import CheckRow from '../CheckRow';
import Notice from '../Notice';
import Screen from '../Screen';
import Segments from '../Segments';
import ColumnRow from './ColumnRow';
import FileRow from './FileRow';
import ImportTotals from './ImportTotals';
import JobFooter from './JobFooter';
import PreviewItem from './PreviewItem';
import Problem from './Problem';
import QuestionCard from './QuestionCard';

const NOTES = {
  cost: (rows) => `No cost in ${rows}, so it counts as $0.`,
  condition: (rows, example) =>
    `A condition such as ${quoted(example)} in ${rows} is left for you to choose.`,
  takenDown: (rows) => `What sold in ${rows} counts as taken down from its other marketplaces.`,
};

function notesOn({ notes, columns }) {
  const unused = columns.filter(({ field, name, example }) => !field && name && example);
  return [
    ...notes.map(({ id, row, count, example }) =>
      NOTES[id](count === 1 ? `row ${row}` : `row ${row} and ${counted(count - 1, 'other')}`, example),
    ),
    ...(unused.length > 0
      ? [`${counted(unused.length, 'column is', 'columns are')} left out; see Columns.`]
      : []),
  ].join('\n');
}

function Footer({ flow: { totals, choose, reread, save }, waiting }) {
  if (save.progress) return <JobFooter job={save} />;
  if (reread.busy) return <Button title="Reading the rows…" busy disabled />;
  if (waiting > 0) return <Button title="Answer above to import" disabled />;
  if (totals.count === 0)
    return <Button title="Choose another file" variant="outline" onPress={choose.run} />;
  return <Button title={`Import ${counted(totals.count, 'item')}`} onPress={save.run} />;
}

export default function ImportPreview({ flow }) {
  const { preview, items, totals, answers, choose, reread, save } = flow;
  const { problems, questions, columns, known } = preview;
  const [chosen, setChosen] = useState(null);
  const leftOut = useMemo(() => problems.filter(({ row, waiting }) => row && !waiting), [problems]);
  const blocker = problems[0]?.row === null ? problems[0].message : null;
  const waiting = blocker ? 0 : problems.length - leftOut.length;
  const unlessSaving =
    (change) =>
    (...args) =>
      !save.busy && change(...args);

  const views = {
    items: { name: 'Items', data: items, row: (item) => <PreviewItem item={item} /> },
    leftOut: {
      name: `Left out ${numeral(leftOut.length)}`,
      data: leftOut,
      row: (problem) => <Problem problem={problem} />,
    },
    columns: {
      name: 'Columns',
      data: columns,
      row: (column) => <ColumnRow column={column} onAssign={unlessSaving(flow.assignColumn)} />,
    },
  };
  const filled = Object.keys(views).filter((id) => views[id].data.length > 0);
  const shown = filled.includes(chosen) ? chosen : filled[0];
  const list = {
    data: views[shown].data,
    keyExtractor: (_, index) => `${shown}/${index}`,
    renderItem: ({ item }) => views[shown].row(item),
  };

  return (
    <Screen list={list} footer={<Footer flow={flow} waiting={waiting} />}>
      <FileRow name={preview.name} disabled={save.busy || reread.busy} onPress={choose.run} />
      <Notice tone="warning" text={blocker} />
      {questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          answer={answers[question.id]}
          onAnswer={unlessSaving((value) => flow.answer(question.id, value))}
        />
      ))}
      {totals.count > 0 ? (
        <ImportTotals title={waiting ? 'Items so far' : 'Items to import'} totals={totals} />
      ) : null}
      {known.length > 0 ? (
        <Card snug>
          <Notice
            tone="good"
            text={`${counted(known.length, 'item is', 'items are')} already in your stock.`}
          />
          <CheckRow
            text="Add again anyway"
            checked={flow.withKnown}
            onChange={unlessSaving(flow.setWithKnown)}
          />
        </Card>
      ) : null}
      {filled.length > 1 ? (
        <Segments
          label="Preview"
          options={Object.fromEntries(filled.map((id) => [id, views[id].name]))}
          value={shown}
          onChange={setChosen}
        />
      ) : null}
      {shown === 'items' ? <Notice tone="muted" text={notesOn(preview)} /> : null}
      {shown === 'leftOut' ? (
        <Notice
          tone="muted"
          text="Mend these in your sheet and import it again. Nothing will be added twice."
        />
      ) : null}
    </Screen>
  );
}
