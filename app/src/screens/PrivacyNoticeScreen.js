// What leaves the phone. The server's /privacy page shows the same text.
import { PRIVACY_SECTIONS } from '@flipwren/common/privacy';
import Card from '../components/Card';
import Screen from '../components/Screen';
import Txt from '../components/Txt';

export default function PrivacyNoticeScreen() {
  return (
    <Screen>
      {PRIVACY_SECTIONS.map(({ heading, paragraphs }) => (
        <Card key={heading}>
          <Txt bold role="heading" aria-level={2}>
            {heading}
          </Txt>
          {paragraphs.map((paragraph) => (
            <Txt key={paragraph} tone="muted" selectable>
              {paragraph}
            </Txt>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
