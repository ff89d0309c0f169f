/** `npm run generate`: writes server/openapi.yaml, and from the server the app's API types and tables. */
import { DEV_STACK, getServerEnvironment } from "./environment";
import { runCommand, runManagementCommand } from "./processes";

runManagementCommand(["generate_files"], getServerEnvironment(DEV_STACK));
runCommand("openapi-typescript", [
  "server/openapi.yaml",
  "--output",
  "mobile/lib/api/schema.generated.ts",
  "--default-non-nullable=false",
]);
