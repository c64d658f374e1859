// What an import would save, before it does: the items, the rows left out, and how each column was read.
import { useMemo, useState } from 'react';
import { counted, numeral } from '../../services/formats';
import Card from '../Card';
import CheckRow from '../CheckRow';
import Notice from '../Notice';
import Screen from '../Screen';
import Segments from '../Segments';
import ColumnRow from './ColumnRow';
import FileRow from './FileRow';
import ImportFooter from './ImportFooter';
import ImportNotes from './ImportNotes';
import ImportTotals from './ImportTotals';
import PreviewItem from './PreviewItem';
import Problem from './Problem';
import Questions from './Questions';

export default function ImportPreview({ flow }) {
  const { preview, items, totals, answers, choose, reread, save } = flow;
  const { problems, questions, columns, known } = preview;
  const [chosen, setChosen] = useState(null);
  const leftOut = useMemo(() => problems.filter(({ row, waiting }) => row && !waiting), [problems]);
  const blocker = problems[0]?.row === null ? problems[0].message : null;
  const isSettled = problems.length === leftOut.length;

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
      row: (column) => <ColumnRow column={column} disabled={save.busy} onAssign={flow.assignColumn} />,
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
    <Screen list={list} footer={<ImportFooter flow={flow} leftOut={leftOut.length} />}>
      <FileRow name={preview.name} disabled={save.busy || reread.busy} onPress={choose.run} />
      <Notice tone="warning" text={blocker} />
      {isSettled && totals.count > 0 ? <ImportTotals title="Items to import" totals={totals} /> : null}
      {isSettled && known.length > 0 ? (
        <Card snug>
          <Notice
            tone="good"
            title={`${counted(known.length, 'item is', 'items are')} already in your stock`}
            text="An import never changes what you have."
          />
          <CheckRow
            text="Add again anyway"
            checked={flow.withKnown}
            disabled={save.busy}
            onChange={flow.setWithKnown}
          />
        </Card>
      ) : null}
      <Questions questions={questions} answers={answers} disabled={save.busy} onAnswer={flow.answer} />
      <Segments
        label="Preview"
        options={Object.fromEntries(filled.map((id) => [id, views[id].name]))}
        value={shown}
        onChange={setChosen}
      />
      {shown === 'items' ? <ImportNotes preview={preview} /> : null}
      {shown === 'leftOut' ? (
        <Notice
          tone="muted"
          text="You can fix these in your sheet and import it again. Nothing is added twice."
        />
      ) : null}
    </Screen>
  );
}
