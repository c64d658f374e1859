// Finds a size, as a tag prints it, in eBay's list of standard sizes. It never converts or picks a near miss.
const WAIST_AND_INSEAM = [
  /^W?(\d{2})W?[X×]L?(\d{2})L?$/,
  /^W(\d{2})\/?L(\d{2})$/,
  /^(\d{2})W\/?(\d{2})L$/,
  // A bare "26/28" is left out: that is also a plus size.
];

const squeeze = (size) => size.toUpperCase().replace(/[\s"”]/g, '');

/** One spelling for "XXL", "2XL" and "XX-Large", or for "US 10½" and "10.5". */
function sizeKey(size) {
  return squeeze(size.replace(/\s1\/2|\s?½/, '.5').replace(/(\d),5/, '$1.5'))
    .replace(/^(SIZE)?(USA?)?/, '')
    .replace(/(\d)IN$/, '$1')
    .replace(/EXTRA/g, 'X')
    .replace(/X-(?=[XSL])/g, 'X')
    .replace(/SMALL|MEDIUM|LARGE/, (word) => word[0])
    .replace(/^X{2,}(?=[SL]T?$)/, (run) => `${run.length}X`)
    .replace(/^(OS|OSFA|OSFM)$/, 'ONESIZE');
}

/** The option that is this size, if there is one. */
function standardSize(size, options) {
  const key = sizeKey(size);
  return options.find(({ value }) => value === size) ?? options.find(({ value }) => sizeKey(value) === key);
}

/** eBay refuses "33x32": it wants Size 33 and Inseam 32. */
function splitSize(size) {
  const match = WAIST_AND_INSEAM.map((shape) => shape.exec(squeeze(size))).find(Boolean);
  return match ? { size: match[1], inseam: match[2] } : { size, inseam: null };
}

module.exports = { standardSize, splitSize };
