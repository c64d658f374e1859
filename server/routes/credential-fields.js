// Validation chains for what people type to sign in, built on the rules that the app's forms use too.
const credentials = require('@flipwren/common/credentials');
const { textField } = require('../middleware/validate');

/** A missing value gets the same sentence as an empty one. */
const ruledField = (name, problemOf) =>
  textField(name, problemOf(''))
    .custom((text) => !problemOf(text))
    .withMessage(problemOf)
    .bail();

const emailField = () =>
  ruledField('email', credentials.emailProblem).customSanitizer(credentials.cleanEmail);
const codeField = () => ruledField('code', credentials.codeProblem).customSanitizer(credentials.cleanCode);
// Measured as it is hashed. Some letters grow when composed, and past 72 bytes it would never match.
const newPasswordField = () =>
  ruledField('password', (text) => credentials.passwordProblem(text.normalize('NFC')));

module.exports = { emailField, codeField, newPasswordField };
