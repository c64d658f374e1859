// The picked file, and the way to pick another.
import Button from '../Button';
import Column from '../Column';
import Icon from '../Icon';
import Row from '../Row';
import Txt from '../Txt';

export default function FileRow({ name, ...change }) {
  return (
    <Row>
      <Icon name="document-text-outline" tone="muted" />
      <Column grow>
        <Txt variant="label" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Txt>
      </Column>
      <Button variant="link" small title="Change" label="Change file" {...change} />
    </Row>
  );
}
