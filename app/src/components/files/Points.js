// A card of short points, each `[icon, title, text]`.
import Card from '../Card';
import Column from '../Column';
import Icon from '../Icon';
import Row from '../Row';
import Txt from '../Txt';

export default function Points({ points }) {
  return (
    <Card>
      <Column gap="md">
        {points.map(([icon, title, text]) => (
          <Row key={title} gap="snug" top>
            <Icon name={icon} tone="accent" />
            <Column gap="xxs" grow>
              <Txt variant="label">{title}</Txt>
              <Txt variant="small" tone="muted">
                {text}
              </Txt>
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
