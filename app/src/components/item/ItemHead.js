// An item's photo, title, state and price.
import { CONDITION_NAMES } from '@flipwren/common/goods';
import { Size } from '../../constants/theme';
import { STATES } from '../../content/itemStates';
import { shortDollars } from '../../services/formats';
import { coverOf, titleOf } from '../../utils/items';
import Badge from '../Badge';
import Column from '../Column';
import Photo from '../Photo';
import Row from '../Row';
import Txt from '../Txt';

export default function ItemHead({ item }) {
  const { name, tone } = STATES[item.state];
  const price = item.soldPrice ?? item.askingPrice;
  const facts = [item.brand, item.size, CONDITION_NAMES[item.condition]].filter(Boolean).join(' · ');

  return (
    <Row top gap="md">
      <Photo name={coverOf(item)} size={Size.photo} />
      <Column gap="xs" grow>
        <Row wrap>
          {price == null ? null : (
            <Txt variant="title" fixedSize>
              {shortDollars(price)}
            </Txt>
          )}
          <Badge text={name} tone={tone} />
        </Row>
        <Txt bold selectable role="heading" aria-level={2}>
          {titleOf(item)}
        </Txt>
        {facts ? (
          <Txt variant="small" tone="muted">
            {facts}
          </Txt>
        ) : null}
      </Column>
    </Row>
  );
}
