// The photo, the verdict on its tag, and the item's name. The verdict is announced when it arrives.
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Size, Spacing } from '../../constants/theme';
import { dollars } from '../../services/formats';
import { nameOf, SOURCE_NAMES } from '../../utils/checks';
import Column from '../Column';
import Icon from '../Icon';
import Photo from '../Photo';
import Row from '../Row';
import Tappable from '../Tappable';
import Txt from '../Txt';
import PriceTag from './PriceTag';

export default function VerdictHead({ check, status: { judgement, word, tone }, onCorrect }) {
  const spoken = judgement && (judgement.best ? `${word}. Profit ${dollars(judgement.best.profit)}.` : word);
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);
  const name = nameOf(check) ?? 'Not named yet';
  const tag = `Tag ${dollars(check.tagPrice)} · ${SOURCE_NAMES[check.source]}`;

  return (
    <Row gap="snug" top>
      <Photo name={check.photo} size={Size.photo + Spacing.sm} label="Your photo of the item" />
      <Column gap="xs" grow>
        <View role="status" aria-label="Verdict">
          <PriceTag
            word={word}
            tone={tone}
            height={judgement ? Size.target + Spacing.xs : Spacing.xl + Spacing.xs}
          />
        </View>
        <Tappable label={`Correct name or prices: ${name}, ${tag}`} onPress={onCorrect} style={styles.facts}>
          <Column gap="xxs" grow>
            <Txt bold numberOfLines={4}>
              {name}
            </Txt>
            <Txt variant="small" tone="muted">
              {tag}
            </Txt>
          </Column>
          <Icon name="create-outline" tone="accent" />
        </Tappable>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', alignItems: 'center', gap: Spacing.xs, minHeight: Size.target },
});
