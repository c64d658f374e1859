// The tag price and the source, asked over the photo that was just taken.
import { useState } from 'react';
import { Image, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors, Radius, Size, Spacing } from '../../constants/theme';
import useAction from '../../hooks/useAction';
import { SOURCE_NAMES } from '../../utils/checks';
import { centsFromText, priceProblem } from '../../utils/money';
import Button from '../Button';
import ChipChoice from '../ChipChoice';
import Notice from '../Notice';
import Row from '../Row';
import Txt from '../Txt';
import PriceKeys from './PriceKeys';

export default function PricePad({ previewUri, lastSource, submitTitle, onSubmit, onRetake }) {
  const insets = useSafeAreaInsets();
  const roomy = useWindowDimensions().height >= Size.tallScreen;
  const [typed, setTyped] = useState('');
  const [source, setSource] = useState(lastSource);
  const problem = priceProblem(typed);
  const submit = useAction(() => onSubmit({ tagPrice: centsFromText(typed), source }), { inline: true });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Tag price"
      onRequestClose={onRetake}
    >
      <View style={[styles.photo, { minHeight: insets.top + Radius.lg }]}>
        {previewUri ? (
          <Image aria-hidden source={{ uri: previewUri }} style={StyleSheet.absoluteFill} />
        ) : null}
      </View>
      <View style={[styles.pad, { paddingBottom: insets.bottom + Spacing.snug }]}>
        <ScrollView contentContainerStyle={{ gap: roomy ? Spacing.snug : Spacing.sm }}>
          <View>
            <Row spread>
              <Txt bold tone="muted">
                Tag price
              </Txt>
              <Button variant="link" title="Retake" onPress={onRetake} />
            </Row>
            <Txt
              variant="hero"
              tone={typed ? 'text' : 'hint'}
              center
              aria-live="polite"
              style={styles.amount}
            >
              ${typed || '0.00'}
            </Txt>
          </View>
          <ChipChoice
            label="Source"
            options={SOURCE_NAMES}
            value={source}
            onChange={setSource}
            style={styles.sources}
          />
          <PriceKeys height={roomy ? Size.mainButton : Size.target} onEdit={setTyped} />
        </ScrollView>
        <Notice tone="bad" error={submit.error} text={typed && problem} />
        <Button title={submitTitle} disabled={Boolean(problem)} busy={submit.busy} onPress={submit.run} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, marginBottom: -Radius.lg, backgroundColor: Colors.scrim },
  pad: {
    flexShrink: 1,
    gap: Spacing.snug,
    paddingHorizontal: Spacing.md,
    paddingTop: Spacing.xs,
    borderTopLeftRadius: Radius.lg,
    borderTopRightRadius: Radius.lg,
    backgroundColor: Colors.surface,
  },
  amount: { marginTop: -Spacing.sm, pointerEvents: 'none' },
  sources: { justifyContent: 'center' },
});
