// /privacy: the app's privacy text as a public web page, which the app stores ask for.
const { PRIVACY_SECTIONS } = require('@flipwren/common/privacy');
const escapeHtml = require('escape-html');
const { Router } = require('express');

const element = (tag, text) => `<${tag}>${escapeHtml(text)}</${tag}>`;
const section = ({ heading, paragraphs }) => [
  element('h2', heading),
  ...paragraphs.map((text) => element('p', text)),
];

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Flipwren privacy</title>
<style>
  body { max-width: 40rem; margin: 0 auto; padding: 24px 16px 48px; background: #fafafa; color: #111827; }
  main { font: 1rem/1.55 system-ui, sans-serif; }
  h1 { color: #2f4b9a; }
  h2 { margin-top: 2rem; font-size: 1.25rem; }
</style>
<main>
<h1>Flipwren privacy</h1>
${PRIVACY_SECTIONS.flatMap(section).join('\n')}
</main>
</html>`;

const privacyRoutes = () => Router().get('/', (_req, res) => res.send(PAGE));

module.exports = { privacyRoutes };
