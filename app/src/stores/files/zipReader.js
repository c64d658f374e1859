// Reads single entries of a zip archive through its directory, and throws when the archive isn't sound.
// fflate's streaming reader won't do: it checks no checksum, and finds an entry's end by looking for a marker,
// which one photo in a few thousand holds by chance.
import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

// Each record of the format: the four bytes that open it, and the length of its fixed part.
const ENTRY = { mark: 0x04034b50, length: 30 };
const LISTING = { mark: 0x02014b50, length: 46 };
const END = { mark: 0x06054b50, length: 22 };
const LOCATOR_64 = { mark: 0x07064b50, length: 20 };
const END_64 = { mark: 0x06064b50, length: 56 };
const LONGEST_COMMENT = 0xffff;
const IN_64_BITS = 0xffffffff;
const EXTRA_64 = 1;
const STORED = 0;

const LARGEST_DIRECTORY = 64 * 1024 * 1024;
const LARGEST_ENTRY = 32 * 1024 * 1024;
const BYTES_PER_INFLATE = 16 * 1024;

function must(isSound, what) {
  if (!isSound) throw new Error(`The zip archive's ${what} is unsound.`);
}

function numbersIn(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const u32 = (at) => view.getUint32(at, true);
  return { bytes, u16: (at) => view.getUint16(at, true), u32, u64: (at) => u32(at) + u32(at + 4) * 2 ** 32 };
}

async function readPart(file, offset, length, mark) {
  must(offset + length <= file.size, 'length');
  const part = numbersIn(length > 0 ? await file.read(offset, length) : new Uint8Array(0));
  must(part.bytes.length === length && (!mark || part.u32(0) === mark), 'layout');
  return part;
}

async function findDirectory(file) {
  const length = Math.min(file.size, LOCATOR_64.length + END.length + LONGEST_COMMENT);
  const tail = await readPart(file, file.size - length, length);
  let at = length - END.length;
  while (at >= 0 && tail.u32(at) !== END.mark) at -= 1;
  must(at >= 0, 'end');
  const locator = at - LOCATOR_64.length;
  if (locator < 0 || tail.u32(locator) !== LOCATOR_64.mark) {
    return { size: tail.u32(at + 12), offset: tail.u32(at + 16) };
  }
  const end = await readPart(file, tail.u64(locator + 8), END_64.length, END_64.mark);
  return { size: end.u64(40), offset: end.u64(48) };
}

function listingAt({ bytes, u16, u32, u64 }, at) {
  must(u32(at) === LISTING.mark, 'directory');
  const nameEnd = at + LISTING.length + u16(at + 28);
  const extrasEnd = nameEnd + u16(at + 30);
  let extra = nameEnd;
  while (extra < extrasEnd && u16(extra) !== EXTRA_64) extra += 4 + u16(extra + 2);
  let widened = 0;
  const [size, packedSize, offset] = [24, 20, 42]
    .map((field) => u32(at + field))
    .map((value) => (value === IN_64_BITS ? u64(extra + 4 + 8 * widened++) : value));
  const name = strFromU8(bytes.subarray(at + LISTING.length, nameEnd), true);
  return {
    name,
    method: u16(at + 10),
    crc: u32(at + 16),
    size,
    packedSize,
    offset,
    next: extrasEnd + u16(at + 32),
  };
}

// Fed a little at a time, so that an entry that swells past its stated size fails early, in `set`.
function inflate(packed, size) {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const inflater = new Inflate((piece) => {
    bytes.set(piece, filled);
    filled += piece.length;
  });
  for (let at = 0; at < packed.length; at += BYTES_PER_INFLATE) {
    inflater.push(packed.subarray(at, at + BYTES_PER_INFLATE), at + BYTES_PER_INFLATE >= packed.length);
  }
  return bytes.subarray(0, filled);
}

function crcOf(bytes) {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

/** The start of the first entry's name, which survives when the file has been cut short. */
export async function firstNameIn(file, length) {
  return file.size < ENTRY.length + length ? '' : strFromU8(await file.read(ENTRY.length, length), true);
}

/** Gives `entries`, a Map by name, and `read(name)`, whose bytes have passed their checksum. */
export async function openZip(file) {
  const place = await findDirectory(file);
  must(place.size <= LARGEST_DIRECTORY, 'directory');
  const directory = await readPart(file, place.offset, place.size);
  const entries = new Map();
  for (let at = 0; at < place.size;) {
    const entry = listingAt(directory, at);
    entries.set(entry.name, entry);
    at = entry.next;
  }

  async function read(name) {
    const { method, crc, size, packedSize, offset } = entries.get(name);
    must(Math.max(size, packedSize) <= LARGEST_ENTRY, 'entry size');
    const head = await readPart(file, offset, ENTRY.length, ENTRY.mark);
    const packed = await readPart(file, offset + ENTRY.length + head.u16(26) + head.u16(28), packedSize);
    const bytes = method === STORED ? packed.bytes : inflate(packed.bytes, size);
    must(bytes.length === size && crcOf(bytes) === crc, 'checksum');
    return bytes;
  }

  return { entries, read };
}
