/** `npm run test:server`: runs pytest. Arguments replace the default of one worker per core. */
import { DATABASE_URL, REDIS_URL } from "./environment";
import { getServerProgram, runCommand, SERVER_DIRECTORY } from "./processes";

const args = process.argv.slice(2);

runCommand(
  getServerProgram("pytest"),
  args.length > 0 ? args : ["--quiet", "--numprocesses=auto", "--maxprocesses=3"],
  {
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL, REDIS_URL },
  },
);
