import {parseArgs} from 'node:util';
import {
  grantOperatorAccess,
  parseOperatorGrant,
  revokeOperatorAccess,
  type AdminServices,
} from './operatorAccess';
import {loadStateDefinitions} from './stateDefinitions';

const USAGE = `Usage: npm run admin -- COMMAND --project PROJECT_ID [OPTIONS]

  load-states   Write the missing state definitions
  grant         Set an account's role and branches
                  --email EMAIL --name NAME --role technician|supervisor
                  --branches ID[,ID...] [--default-branch ID]
  revoke        Remove an account's role and branches, and end its sessions
                  --email EMAIL`;

function parseCommandLine(args: string[]) {
  return parseArgs({
    args,
    allowPositionals: true,
    options: {
      project: {type: 'string'},
      email: {type: 'string'},
      name: {type: 'string'},
      role: {type: 'string'},
      branches: {type: 'string', multiple: true},
      'default-branch': {type: 'string'},
      help: {type: 'boolean'},
    },
  });
}

type Options = ReturnType<typeof parseCommandLine>['values'];

function requireOption<Name extends keyof Options>(
  options: Options,
  name: Name,
) {
  const value = options[name];
  if (!value) {
    throw new Error(`Option --${name} is required`);
  }
  return value;
}

async function runLoadStates({firestore}: AdminServices): Promise<string> {
  await loadStateDefinitions(firestore);
  return 'Loaded the state definitions';
}

async function runGrant(
  services: AdminServices,
  options: Options,
): Promise<string> {
  const grant = parseOperatorGrant({
    email: requireOption(options, 'email'),
    displayName: requireOption(options, 'name'),
    role: requireOption(options, 'role'),
    branchIds: requireOption(options, 'branches').flatMap(ids =>
      ids.split(','),
    ),
    defaultBranchId: options['default-branch'],
  });
  const {docs: branches} = await services.firestore
    .collection('branches')
    .get();
  for (const branchId of grant.branchIds) {
    if (!branches.some(({id}) => id === branchId)) {
      throw new Error(`Branch ${branchId} does not exist`);
    }
  }
  const {email, role, branchIds} = await grantOperatorAccess(services, grant);
  return `${email} is a ${role} in ${branchIds.join(', ')}`;
}

async function runRevoke(
  services: AdminServices,
  options: Options,
): Promise<string> {
  const email = requireOption(options, 'email');
  await revokeOperatorAccess(services, email);
  return `Revoked the access of ${email}`;
}

const COMMANDS = new Map([
  ['grant', runGrant],
  ['load-states', runLoadStates],
  ['revoke', runRevoke],
]);

/** Runs the command in `args` and returns the text to print. */
export async function runAdminCommand(
  args: string[],
  connectProject: (projectId: string) => AdminServices,
): Promise<string> {
  const {positionals, values: options} = parseCommandLine(args);
  if (options.help || args.length === 0) {
    return USAGE;
  }
  const [commandName = '', unexpectedArgument] = positionals;
  const runCommand = COMMANDS.get(commandName);
  if (!runCommand) {
    throw new Error(`Unknown command "${commandName}"\n\n${USAGE}`);
  }
  if (unexpectedArgument) {
    throw new Error(
      `Unexpected argument "${unexpectedArgument}". Quote a value that contains spaces.`,
    );
  }
  return runCommand(connectProject(requireOption(options, 'project')), options);
}
