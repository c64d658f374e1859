// One numbered step of a guide. Its number turns to a tick once it is copied, to keep the seller's place.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Spacing, Tones } from '../../constants/theme';
import Card from '../Card';
import Icon from '../Icon';
import Notice from '../Notice';
import Row from '../Row';
import Txt from '../Txt';
import CopyButton from './CopyButton';
import PhotosToAttach from './PhotosToAttach';

export default function GuideStep({ number, step, onEdit, children }) {
  const { label, note, remark, problem, texts, limit, photos } = step;
  const [done, setDone] = useState(false);
  const tick = () => setDone(true);
  const text = texts.length === 1 ? texts[0] : null;
  const count = text && limit && `${text.length} of ${limit} characters.`;
  const advice = [count, remark, note].filter(Boolean).join(' ');

  return (
    <Card snug role="listitem" aria-label={`Step ${number}: ${label}`}>
      <Row wrap>
        <Row style={styles.label}>
          <View style={[styles.number, done && styles.done]}>
            {done ? (
              <Icon name="checkmark" size="sm" tone="onDark" />
            ) : (
              <Txt variant="label" tone="accent">
                {number}
              </Txt>
            )}
          </View>
          <Txt bold role="heading" aria-level={2} style={styles.label}>
            {label}
          </Txt>
        </Row>
        {text ? (
          <CopyButton
            small
            variant="link"
            text={text}
            what={label.toLowerCase()}
            style={styles.copy}
            onCopied={tick}
          />
        ) : null}
      </Row>
      {text ? (
        <Txt selectable style={styles.text}>
          {text}
        </Txt>
      ) : null}
      {texts.length > 1 ? (
        <Row wrap>
          {texts.map((tag, at) => (
            <CopyButton
              key={at}
              small
              variant="outline"
              title={tag}
              text={tag}
              what={tag}
              style={styles.label}
              onCopied={tick}
            />
          ))}
        </Row>
      ) : null}
      {photos ? <PhotosToAttach photos={photos} onSaved={tick} /> : null}
      <Notice tone="warning" text={problem} action={{ title: 'Edit listing', onPress: onEdit }} />
      {advice ? (
        <Txt variant="small" tone="muted">
          {advice}
        </Txt>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: Spacing.lg + Spacing.xs,
    minHeight: Spacing.lg + Spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    backgroundColor: Tones.accent.backgroundColor,
  },
  done: { backgroundColor: Colors.good },
  label: { flexShrink: 1, maxWidth: '100%' },
  copy: { marginLeft: 'auto', marginVertical: -Spacing.snug, marginRight: -Spacing.xs },
  text: { padding: Spacing.snug, overflow: 'hidden', borderRadius: Radius.md, backgroundColor: Colors.well },
});
