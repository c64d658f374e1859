// What is wrong with the control above, if anything.
import Txt from '../Txt';

export default function Problem({ text }) {
  return text ? (
    <Txt variant="small" tone="bad" role="alert">
      {text}
    </Txt>
  ) : null;
}
