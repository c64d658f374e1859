// Names that a model is apt to slip into a listing's text without proposing them as the brand.
const names = (list) => list.split(',').map((name) => name.trim());

const KNOWN_BRANDS = names(`Abercrombie & Fitch, Abercrombie, Adidas, Aeropostale, Air Jordan, AllSaints,
  American Eagle, Ann Taylor, Anthropologie, Arc'teryx, Ariat, Aritzia, Armani, Asics, Athleta, Balenciaga,
  Banana Republic, Barbour, Billabong, Birkenstock, Bose, Brandy Melville, Brooks Brothers, Burberry, Calvin Klein,
  Canada Goose, Carhartt, Cartier, Casio, Chanel, Chico's, Christian Dior, Clarks, Cole Haan, Converse, CorningWare,
  Crocs, Cuisinart, Dickies, Dior, DKNY, Doc Martens, Dockers, Dolce & Gabbana, Dooney & Bourke, Dr. Martens,
  Ed Hardy, Eddie Bauer, Eileen Fisher, Everlane, Fendi, Ferragamo, Fila, Filson, Fisher-Price, Fjallraven,
  Forever 21, Free People, Fruit of the Loom, Frye, Gildan, Givenchy, Gucci, Gymshark, H&M, Hanes, Harley-Davidson,
  Hasbro, Helly Hansen, Hermes, Hoka, Hollister, Hugo Boss, Ikea, J.Crew, J.Jill, JanSport, Johnny Was,
  Juicy Couture, Kate Spade, KitchenAid, L.L.Bean, Lacoste, Lands' End, Le Creuset, Lego, Lenox, Levi Strauss, Levi's,
  Lilly Pulitzer, Longchamp, Louis Vuitton, Lucky Brand, Lululemon, Madewell, Marc Jacobs, Marmot, Mattel,
  Michael Kors, Moncler, Nautica, New Balance, Nike, Nikon, Oakley, Old Navy, Orvis, Panasonic, Patagonia, Pendleton,
  Prada, Puma, Pyrex, Quiksilver, Rag & Bone, Ralph Lauren, Ray-Ban, Reebok, Rolex, Russell Athletic, Saint Laurent,
  Seiko, Shein, Skechers, Sony, Sperry, Steiff, Steve Madden, Stone Island, Stussy, Talbots, Ted Baker,
  The North Face, Tiffany & Co, Timberland, Tommy Bahama, Tommy Hilfiger, Tory Burch, True Religion, Tupperware, Ugg,
  Under Armour, Uniqlo, Urban Outfitters, Valentino, Vans, Vera Bradley, Versace, Victoria's Secret, Vineyard Vines,
  Vuori, Waterford, Wedgwood, Woolrich, Wrangler, Yeezy, Zara`);

/** Brands that are also plain words ("coach jacket"). Code can't tell which is meant, so the seller is asked. */
const WORD_BRANDS =
  names(`Champion, Coach, Columbia, Diesel, Express, Fossil, Gap, Guess, Jordan, Lee, Loft, Mango,
  Reformation, Supreme, Theory, Vince`);

module.exports = { KNOWN_BRANDS, WORD_BRANDS };
