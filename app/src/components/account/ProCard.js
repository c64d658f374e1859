// The head of the paywall: why it opened, and what Pro brings.
import { PRO_BENEFITS } from '../../content/plans';
import Card from '../Card';
import Column from '../Column';
import Icon from '../Icon';
import Row from '../Row';
import Txt from '../Txt';

export default function ProCard({ headline }) {
  return (
    <Card filled>
      <Txt variant="heading" tone="onDark">
        {headline}
      </Txt>
      {PRO_BENEFITS.map(({ icon, text }) => (
        <Row key={icon}>
          <Icon name={icon} tone="onDarkMuted" />
          <Column grow>
            <Txt tone="onDark">{text}</Txt>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
