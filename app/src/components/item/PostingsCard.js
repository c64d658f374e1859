// Where an unsold item is listed, and where it used to be.
import { marketNames, openPostings } from '../../utils/postings';
import Divided from '../Divided';
import Txt from '../Txt';
import PostingRow from './PostingRow';
import TitledCard from './TitledCard';

export default function PostingsCard({ item }) {
  const open = openPostings(item);
  const ended = item.postings.filter((posting) => posting.removed);
  const note = [
    ended.length > 0 && `No longer on ${marketNames(ended)}.`,
    open.length === 0 && 'Tap Edit listing to publish it to eBay or copy it to another marketplace.',
  ].filter(Boolean);

  return (
    <TitledCard title={open.length > 0 ? 'Listed on' : 'Not listed'}>
      {open.length > 0 ? (
        <Divided>
          {open.map((posting) => (
            <PostingRow key={posting.market} item={item} posting={posting} />
          ))}
        </Divided>
      ) : null}
      {note.length > 0 ? (
        <Txt variant="small" tone="muted">
          {note.join(' ')}
        </Txt>
      ) : null}
    </TitledCard>
  );
}
