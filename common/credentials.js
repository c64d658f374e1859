// The rules for what people type to sign in, used by the forms and by the server alike.
// Each `…Problem` gives a sentence for the user, or null when the value is fine.
const CODE_DIGITS = 6;
const MIN_PASSWORD_CHARACTERS = 8;
const MAX_PASSWORD_BYTES = 72;
const EMAIL_SHAPE = /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]{1,64}@[a-z0-9-]+(\.[a-z0-9-]+)+$/;

const cleanEmail = (text) => text.trim().toLowerCase();

/** Codes get pasted as "123 456" or "123-456". */
const cleanCode = (text) => text.replace(/[\s-]/g, '');

function emailProblem(text) {
  const email = cleanEmail(text);
  return email.length <= 254 && EMAIL_SHAPE.test(email)
    ? null
    : 'Enter an e-mail address such as name@example.com.';
}

function codeProblem(text) {
  const code = cleanCode(text);
  return code.length === CODE_DIGITS && /^\d+$/.test(code) ? null : 'Enter the six digits from the e-mail.';
}

function passwordProblem(password) {
  if ([...password].length < MIN_PASSWORD_CHARACTERS) {
    return `Use at least ${MIN_PASSWORD_CHARACTERS} characters.`;
  }
  return new TextEncoder().encode(password).length > MAX_PASSWORD_BYTES
    ? `That password is too long. Keep it within ${MAX_PASSWORD_BYTES} plain characters.`
    : null;
}

module.exports = { CODE_DIGITS, cleanEmail, cleanCode, emailProblem, codeProblem, passwordProblem };
