// A profit in green or a loss in red. The sign, not the colour alone, tells them apart.
import { dollars, signedDollars } from '../services/formats';
import Txt from './Txt';

export default function Profit({ cents, signed, ...props }) {
  return (
    <Txt bold tone={cents < 0 ? 'bad' : 'good'} {...props}>
      {signed ? signedDollars(cents) : dollars(cents)}
    </Txt>
  );
}
