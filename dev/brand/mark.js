// Flipwren's mark, in a 1024 square: a wren with its tail cocked, whose wing is a price tag.
const ACCENT = '#2F4B9A';
const WHITE = '#FFFFFF';
const GOLD = '#FFC857';

const BIRD = `
  <path d="M682 296 C752 296 800 338 814 394 C826 446 812 486 796 540 C760 668 660 752 528 752
    C404 752 316 682 280 572 L166 300 C158 280 166 262 186 252 L250 222 C270 213 290 222 296 244 L352 428
    C360 452 380 460 408 456 C470 447 520 428 548 382 C578 330 622 296 682 296 Z"/>
  <path d="M500 740 L484 834 M450 836 H540 M590 734 L606 834 M584 836 H668"
    fill="none" stroke-width="22" stroke-linecap="round" stroke-linejoin="round" stroke="currentColor"/>`;
const BEAK = '<path d="M792 362 L908 378 Q918 382 909 388 L800 432 Z"/>';
const TAG_PLACE = 'translate(552 576) rotate(-15) scale(0.92)';
const TAG_OUTLINE =
  'M-140 -76 H78 Q92 -76 102 -65 L152 -14 Q164 0 152 14 L102 65 Q92 76 78 76 H-140 Q-164 76 -164 52 V-52 Q-164 -76 -140 -76 Z';
const TAG = `<path transform="${TAG_PLACE}" d="${TAG_OUTLINE}"/>`;

// Cut right through, so that the mark also works in a single colour.
const CUTS = `
  <circle cx="718" cy="382" r="21"/>
  <g fill="none" stroke="black" stroke-linecap="round" stroke-linejoin="round">
    <path d="M212 312 L268 288 M238 372 L286 352 M264 432 L304 415" stroke-width="15"/>
    <g transform="${TAG_PLACE}">
      <path d="${TAG_OUTLINE}" stroke-width="16"/>
      <circle cx="102" cy="0" r="17" fill="black" stroke="none"/>
      <path transform="translate(-46 0)" stroke-width="14"
        d="M24 -20 C20 -37 -25 -39 -25 -16 C-25 5 26 -5 26 17 C26 39 -22 38 -26 19 M0 -48 V-34 M0 34 V48"/>
    </g>
  </g>`;

/** `scale` shrinks the bird about the centre; `ground` puts it on the accent, with corners of that radius. */
function markSvg({ scale, ground, oneColour = false }) {
  const gold = oneColour ? WHITE : GOLD;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    <mask id="cuts"><rect width="1024" height="1024" fill="white"/>${CUTS}</mask>
    ${ground ? `<rect width="1024" height="1024" rx="${ground.radius}" fill="${ACCENT}"/>` : ''}
    <g transform="translate(512 512) scale(${scale}) translate(-526 -520)">
      <g mask="url(#cuts)" fill="${WHITE}" color="${WHITE}">
        <g fill="${gold}">${BEAK}</g>${BIRD}<g fill="${gold}">${TAG}</g>
      </g>
    </g>
  </svg>`;
}

module.exports = { markSvg };
