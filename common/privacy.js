// What Flipwren does with people's data. The app's Privacy screen and the server's /privacy page both show this.
const PRIVACY_SECTIONS = [
  {
    heading: 'What stays on your phone',
    paragraphs: [
      'Your recent checks, hauls, inventory, costs, sales, settings and photos are stored on your phone. The server has no copy of your stock book. An iPhone includes them in its own iCloud or computer backup. Exports, backups and shared images go only where you send them.',
      'Flipwren has no advertising, no analytics and no trackers. It never asks for your location, contacts or microphone, and your data is not sold.',
    ],
  },
  {
    heading: 'When you check a price or write a listing',
    paragraphs: [
      'The photos go to the Flipwren server, with their location and camera details removed first. A check also sends the tag price. With Pro, a photo starts uploading as soon as you take it, so a photo that you retake may already have been sent.',
      'The server passes the photos, and any text it read from a tag photo, to an AI model. The model is not told who you are or the price you entered. Whoever runs the server chooses the model; if another company hosts it, that company receives the photos under its own terms.',
      'The server keeps no photos. It keeps the written answer for seven days, so that a reply lost to a weak signal is not charged twice.',
    ],
  },
  {
    heading: 'Your account',
    paragraphs: [
      'The server keeps your e-mail address, a hash of your password if you set one, when you signed in, how many checks and listings you have used, and the id and end date of your subscription. It never sees your payment details.',
      'Your address is used only to send you sign-in codes, through the mail service of whoever runs the server.',
      'To slow down abuse, the server counts sign-in attempts for up to a day under a keyed hash of your e-mail address and of your IP address. Its log lists the time, route and outcome of each request, and holds no addresses, photos, codes or passwords.',
    ],
  },
  {
    heading: 'eBay and other marketplaces',
    paragraphs: [
      "If you connect eBay, you sign in on eBay's own page and Flipwren never sees your eBay password. The server keeps eBay's access tokens encrypted, with your eBay user name and id, your shipping set-up and links to the photos that eBay hosts for you. Getting a listing ready to publish sends its text, price and photos, and your ZIP code, to eBay. To tell you what has sold, the server reads your recent eBay orders, and keeps nothing about your buyers. Disconnecting removes all of this from the server.",
      'Flipwren connects to no other marketplace. When you open sold listings or a selling page, your browser goes to that site, with the search words if there are any.',
    ],
  },
  {
    heading: 'Deleting your account',
    paragraphs: [
      'In Settings, Delete account removes your account, sign-ins, stored answers and eBay connection from the server, and your records, photos and reminders from the phone. It does not end listings on a marketplace or cancel a subscription.',
      'If you have used any checks or listings, those counts are kept for 30 days under a keyed hash of your e-mail address, so that making the account again does not reset the limits. The address itself is not kept.',
    ],
  },
];

module.exports = { PRIVACY_SECTIONS };
