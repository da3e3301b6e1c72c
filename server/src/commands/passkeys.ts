import { Command } from 'commander';
import { perform } from './operation';
import { issuePasskeyLink, liftPasskeyRule } from './passkeyOperations';

export function passkeysCommand(): Command {
  const passkeys = new Command('passkeys').description('help staff whose facility requires passkeys');

  passkeys
    .command('link')
    .description('end the passkeys and sign-ins of a member of staff, and print a link that adds a new passkey')
    .argument('<email>', 'the address that they sign in with')
    .action(async (email) => {
      const { name, link, expiresAt } = await perform(issuePasskeyLink, { email });
      console.log(`${name} is signed out everywhere and has no passkey now.`);
      console.log(`With an e-mailed code, this link adds one passkey, until ${expiresAt}. Do not send it by e-mail.`);
      console.log(`  ${link}`);
    });

  passkeys
    .command('lift')
    .description("let a facility's staff sign in with e-mailed codes again")
    .option('--facility <id or name>', 'needed when there are several facilities')
    .action(async (options) => {
      console.log(`${(await perform(liftPasskeyRule, options)).name} no longer requires passkeys.`);
    });

  return passkeys;
}
