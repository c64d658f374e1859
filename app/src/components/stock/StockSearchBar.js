// The search box, and the button that opens sorting and filtering.
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { Colors, FontSize, Radius, Size, Spacing } from '../../constants/theme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Row from '../Row';
import SortFilterSheet from './SortFilterSheet';

export default function StockSearchBar({ items, view }) {
  const [focused, setFocused] = useState(false);
  const [choosing, setChoosing] = useState(false);
  const search = (query) => view.choose({ query });

  return (
    <Row gap="xxs" style={[styles.box, focused && styles.focused]}>
      <Icon name="search" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label="Search by title, brand, stock code or bin"
        placeholder="Title, brand, code or bin"
        placeholderTextColor={Colors.hint}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        value={view.query}
        onChangeText={search}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {view.query ? (
        <IconButton
          icon="close-circle"
          size="md"
          tone="hint"
          label="Clear search"
          onPress={() => search('')}
        />
      ) : null}
      <IconButton icon="options-outline" label="Sort and filter" onPress={() => setChoosing(true)} />
      {choosing ? <SortFilterSheet items={items} view={view} onClose={() => setChoosing(false)} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: Spacing.snug,
    borderWidth: 1,
    borderColor: Colors.inputBorder,
    borderRadius: Radius.md,
    backgroundColor: Colors.surface,
  },
  focused: { borderColor: Colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: Size.target,
    paddingLeft: Spacing.xs,
    fontSize: FontSize.md,
    color: Colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
