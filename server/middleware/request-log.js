// One log line a request. It holds no header, query or body, since those carry tokens, codes and photos.
const morgan = require('morgan');

function formatLine(tokens, req, res) {
  const path = req.route ? req.originalUrl.split('?')[0] : '(no route)';
  const outcome = res.headersSent
    ? `${res.statusCode} ${tokens['response-time'](req, res, 0)} ms`
    : 'abandoned';
  return `${tokens.date(req, res, 'iso')} ${req.method} ${path} ${outcome}`;
}

const requestLog = (log) => morgan(formatLine, { stream: { write: (line) => log.info(line.trimEnd()) } });

module.exports = { requestLog };
