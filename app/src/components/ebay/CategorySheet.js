// Finds an eBay category. It opens on eBay's suggestions for the title.
import { useCallback, useState } from 'react';
import useAccount from '../../hooks/useAccount';
import useRemote from '../../hooks/useRemote';
import Field from '../Field';
import Loading from '../Loading';
import Notice from '../Notice';
import Sheet from '../Sheet';
import OptionList from './OptionList';

// Long, because every search spends some of eBay's small daily allowance.
const TYPING_PAUSE_MS = 700;

export default function CategorySheet({ category, onChoose, onClose }) {
  const { ebay } = useAccount();
  const [text, setText] = useState('');
  const words = text.trim() || category.words;
  const search = useCallback((signal) => ebay.findCategories(words, signal), [ebay, words]);
  const {
    data: found = [],
    loading,
    error,
    done,
    reload,
  } = useRemote(search, { delay: text ? TYPING_PAUSE_MS : 0 });

  return (
    <Sheet title="Category" onClose={onClose}>
      <Field
        label="What is it?"
        placeholder="Such as “coffee mug”"
        inputMode="search"
        maxLength={100}
        value={text}
        onChangeText={setText}
      />
      {loading ? <Loading text="Asking eBay" /> : null}
      <Notice error={error} action={{ title: 'Retry', onPress: reload }} />
      {done && found.length === 0 ? (
        <Notice text="eBay suggests nothing for that. Try a plainer word for the item." />
      ) : null}
      <OptionList
        label="Category"
        options={found.map(({ id, name, path }) => ({ value: id, text: name, note: path.join(' › ') }))}
        chosen={[category.choice?.id]}
        onChoose={(id) => {
          onChoose(found.find((each) => each.id === id));
          onClose();
        }}
      />
    </Sheet>
  );
}
