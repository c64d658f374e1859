// `npm run grant-pro -- EMAIL DAYS`: gives an existing account Pro for that many days from now; 0 ends it.
const { cleanEmail } = require('@flipwren/common/credentials');
const { migrate, openDatabase } = require('../config/database');
const { loadEnvironment, readDatabaseUrl } = require('../config/settings');
const { grantPro } = require('../queries/users');

const USAGE = 'Usage: npm run grant-pro -- EMAIL DAYS (a whole number up to 99999; 0 ends the grant)';

async function main([email, days, ...rest]) {
  if (!/^\d{1,5}$/.test(days) || rest.length > 0) throw new Error(USAGE);
  const databaseUrl = readDatabaseUrl(loadEnvironment());
  await migrate(databaseUrl);
  const db = openDatabase(databaseUrl, console);
  const user = await grantPro(db, cleanEmail(email), Number(days)).finally(db.close);
  if (!user) throw new Error(`No account has the address ${cleanEmail(email)}. It must sign in once first.`);
  console.info(
    user.isPro
      ? `${user.email} has Pro until ${user.proUntil.toISOString()}.`
      : `${user.email} does not have Pro.`,
  );
}

main(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
