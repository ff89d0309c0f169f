import type { Option } from "@/components/ui";
import { t } from "@/lib/i18n";
import type { Role } from "@/lib/store/session";

const ROLES: Role[] = ["backoffice", "cashier", "driver", "accountant", "admin"];

export const ROLE_OPTIONS: Option<Role>[] = ROLES.map((role) => ({
  value: role,
  label: t(`common.roles.${role}`),
  description: t(`settings.members.roleDescriptions.${role}`),
}));
