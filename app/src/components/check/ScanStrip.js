// The scan so far, newest first: a thumbnail and a status for each check.
import { memo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { Colors, Radius, Spacing } from '../../constants/theme';
import useCheckStatus from '../../hooks/useCheckStatus';
import { nameOf } from '../../utils/checks';
import Button from '../Button';
import Photo from '../Photo';
import Row from '../Row';
import Tappable from '../Tappable';
import Txt from '../Txt';

const Thumbnail = memo(function Thumbnail({ check }) {
  const navigation = useNavigation();
  const { word, tone } = useCheckStatus(check);
  return (
    <Tappable
      label={`${nameOf(check) ?? 'Scanned item'}: ${word}`}
      onPress={() => navigation.navigate('Verdict', { checkId: check.id })}
      style={styles.thumbnail}
    >
      <Photo name={check.photo} />
      <Txt
        variant="caption"
        tone="onDark"
        bold
        center
        fixedSize
        style={[styles.word, { backgroundColor: Colors[tone] }]}
      >
        {word}
      </Txt>
    </Tappable>
  );
});

const renderThumbnail = ({ item }) => <Thumbnail check={item} />;

export default function ScanStrip({ checks }) {
  const navigation = useNavigation();
  if (checks.length === 0) {
    return (
      <Txt variant="small" tone="onDark" center style={styles.strip}>
        Snap one item after another. Verdicts appear here.
      </Txt>
    );
  }
  return (
    <Row style={styles.strip}>
      <FlatList
        horizontal
        data={checks}
        renderItem={renderThumbnail}
        initialNumToRender={5}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.thumbnails}
      />
      <Button
        small
        variant="outline"
        title="Results"
        onPress={() => navigation.navigate('ScanResults')}
        style={styles.results}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: Spacing.md },
  thumbnails: { gap: Spacing.sm },
  thumbnail: { overflow: 'hidden', borderRadius: Radius.md },
  word: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingVertical: Spacing.xxs },
  results: { paddingHorizontal: Spacing.md, borderWidth: 0, borderRadius: Radius.pill },
});
