import type { EnrolmentCode } from '@ms-monitoring/core/api/facility';
import { Command } from 'commander';
import { createFacility, createPatientCode, inviteStaff, listFacilities, type Invitation } from './facilityOperations';
import { perform } from './operation';

const collect = (value: string, earlier: string[] = []) => [...earlier, value];

const patientCodeLines = ({ code, expiresAt, link }: EnrolmentCode) => [
  `Patient code: ${code} (for any number of patients, until ${expiresAt.slice(0, 10)})`,
  `  ${link}`,
];

const invitationLines = ({ role, invitedEmail, code, link, mailed }: Invitation) => [
  `${role === 'admin' ? 'Administrator' : 'Clinician'} invitation for ${invitedEmail}: ${code} (${mailed ? 'e-mailed' : 'not e-mailed, so pass it on'})`,
  `  ${link}`,
];

function print(json: boolean | undefined, output: unknown, lines: string[]): void {
  console.log(json ? JSON.stringify(output) : lines.join('\n'));
}

export function facilityCommand(): Command {
  const facility = new Command('facility').description('create facilities, invite staff and make patient codes');
  const subcommand = (name: string, description: string) =>
    facility.command(name).description(description).option('--json', 'print the outcome as JSON');
  const withStaff = (command: Command) =>
    command
      .option('--admin <email>', 'invite an administrator (repeatable)', collect)
      .option('--clinician <email>', 'invite a clinician (repeatable)', collect);
  const withChoice = (command: Command) =>
    command.option('--facility <id or name>', 'needed when there are several facilities');

  withStaff(subcommand('create', 'create a facility, invite its staff and print a first patient code'))
    .requiredOption('--name <name>', 'the name that patients see')
    .requiredOption('--country <code>', 'two letters, such as FR')
    .requiredOption('--timezone <zone>', 'the zone of due dates, such as Europe/Paris')
    .requiredOption('--phone <number>', "the care team's number")
    .requiredOption('--emergency-phone <number>', 'the number to call in an emergency')
    .option('--allow-same-name', 'go ahead although another facility has this name')
    .action(async ({ json, ...options }) => {
      const created = await perform(createFacility, options);
      print(json, created, [
        `Created ${created.facility.name} (${created.facility.id})`,
        ...patientCodeLines(created.patientCode),
        ...created.invitations.flatMap(invitationLines),
      ]);
    });

  withStaff(withChoice(subcommand('invite', 'invite staff'))).action(async ({ json, ...options }) => {
    const invited = await perform(inviteStaff, options);
    print(json, invited, invited.invitations.flatMap(invitationLines));
  });

  withChoice(subcommand('code', 'make a patient code')).action(async ({ json, ...options }) => {
    const made = await perform(createPatientCode, options);
    print(json, made, patientCodeLines(made.patientCode));
  });

  subcommand('list', 'list the facilities').action(async ({ json }) => {
    const listed = await perform(listFacilities, {});
    const lines = listed.facilities.map(
      ({ id, name, country, timezone }) => `${id}  ${name} (${country}, ${timezone})`,
    );
    print(json, listed, lines.length > 0 ? lines : ['There is no facility yet.']);
  });

  return facility;
}
