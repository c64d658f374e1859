// Reads the server's settings from environment variables, naming every one that is missing or malformed.
const path = require('node:path');
const dotenv = require('dotenv');
const kinds = require('./setting-kinds');

const ENV_FILE = path.join(__dirname, '..', '..', '.env');
// All of these, or none.
const EBAY_GROUP = [
  'EBAY_CLIENT_ID',
  'EBAY_CLIENT_SECRET',
  'EBAY_RUNAME',
  'EBAY_DELETION_TOKEN',
  'EBAY_TOKEN_KEY',
  'PUBLIC_URL',
];

/** The process's environment, with `.env` filling in what it lacks. */
function loadEnvironment() {
  dotenv.config({ path: ENV_FILE, quiet: true });
  return process.env;
}

/** Runs `describe` to the end before complaining, so that one start shows every problem. */
function collect(env, describe) {
  const problems = [];
  const textOf = (name) => env[name]?.trim();

  function optional(name, kind, fallback) {
    if (!textOf(name)) return fallback;
    const value = kind.parse(textOf(name));
    if (value === undefined) problems.push(`${name} must be ${kind.expected}.`);
    return value;
  }

  function required(name, kind) {
    if (!textOf(name)) problems.push(`${name} is missing. It must be ${kind.expected}.`);
    return optional(name, kind);
  }

  const settings = describe({ required, optional, isSet: (name) => Boolean(textOf(name)) });
  if (problems.length > 0)
    throw new Error(['Mend these settings (see .env.example):', ...problems].join('\n  '));
  return settings;
}

const describeDatabase = ({ required }) => required('DATABASE_URL', kinds.address('postgres', 'postgresql'));

function describeEbay({ required, optional, isSet }) {
  const choices = {
    env: optional('EBAY_ENV', kinds.oneOf('production', 'sandbox'), 'production'),
    origin: optional('EBAY_ORIGIN', kinds.ORIGIN, null),
    returnUrl: optional('EBAY_RETURN_URL', kinds.ANY_ADDRESS, 'flipwren://ebay'),
  };
  if (!EBAY_GROUP.some(isSet)) return null;
  return {
    clientId: required('EBAY_CLIENT_ID', kinds.text("the eBay keyset's App ID")),
    clientSecret: required('EBAY_CLIENT_SECRET', kinds.text("the eBay keyset's Cert ID")),
    ruName: required('EBAY_RUNAME', kinds.text("the eBay keyset's RuName")),
    deletionToken: required(
      'EBAY_DELETION_TOKEN',
      kinds.shaped(/^[\w-]{32,80}$/, '32 to 80 letters, digits, _ or -'),
    ),
    tokenKey: required('EBAY_TOKEN_KEY', kinds.shaped(/^[0-9a-f]{64}$/i, '64 hex digits')),
    publicUrl: required('PUBLIC_URL', kinds.BASE_ADDRESS),
    ...choices,
  };
}

function describeServer(reader) {
  const { required, optional } = reader;
  return {
    databaseUrl: describeDatabase(reader),
    jwtSecret: required('JWT_SECRET', kinds.shaped(/^.{32,}$/s, '32 characters or more')),
    mail: {
      url: required('SMTP_URL', kinds.address('smtp', 'smtps')),
      from: required('MAIL_FROM', kinds.shaped(/^.*[^\s@<]@[^\s@]+$/, 'an e-mail address')),
    },
    vision: {
      url: required('VISION_URL', kinds.BASE_ADDRESS),
      model: required('VISION_MODEL', kinds.text("the model's name")),
      apiKey: optional('VISION_API_KEY', kinds.shaped(/^[!-~]+$/, 'a key without spaces')),
      reasoningEffort: optional(
        'VISION_REASONING_EFFORT',
        kinds.shaped(/^[a-z]+$/, 'a word such as none or low'),
      ),
    },
    tagReaderWeights: optional('TAG_READER_WEIGHTS', kinds.FOLDER),
    port: optional('PORT', kinds.wholeNumber(65_535), 3001),
    host: optional('HOST', kinds.shaped(/^[\w.:-]+$/, 'a host name or IP address'), '127.0.0.1'),
    trustProxy: optional('TRUST_PROXY', kinds.PROXIES, 'loopback'),
    corsOrigins: optional('CORS_ORIGINS', kinds.listOf(kinds.ORIGIN), []),
    freeCallsPerDay: optional('FREE_CALLS_PER_DAY', kinds.wholeNumber(1_000_000_000), 5000),
    ebay: describeEbay(reader),
  };
}

const readSettings = (env) => collect(env, describeServer);
const readDatabaseUrl = (env) => collect(env, describeDatabase);

module.exports = { loadEnvironment, readSettings, readDatabaseUrl };
