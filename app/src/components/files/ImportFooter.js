// The preview's one action, under a count of the rows that it would leave out.
import { counted } from '../../services/formats';
import { answerTo } from '../../utils/csv/questions';
import Button from '../Button';
import Txt from '../Txt';
import JobFooter from './JobFooter';

function actionFor({ preview, answers, totals, choose, reread, save }) {
  const open = preview.questions.filter(({ id }) => !answerTo(id, answers)).length;
  if (open > 0) return { title: `${counted(open, 'question')} to answer`, disabled: true };
  if (reread.busy) return { title: 'Reading the rows…', busy: true, disabled: true };
  if (totals.count === 0) return { title: 'Choose another file', variant: 'outline', onPress: choose.run };
  return { title: `Import ${counted(totals.count, 'item')}`, onPress: save.run };
}

export default function ImportFooter({ flow, leftOut }) {
  if (flow.save.progress) return <JobFooter job={flow.save} />;
  return (
    <>
      {leftOut > 0 ? (
        <Txt variant="label" tone="warning" center>
          {`${counted(leftOut, 'row')} will be left out`}
        </Txt>
      ) : null}
      <Button {...actionFor(flow)} />
    </>
  );
}
