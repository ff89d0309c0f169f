import { useRole, type Role } from "@/lib/store/session";

const ALL_ROLES: Role[] = ["admin", "backoffice", "cashier", "driver", "accountant"];
const OFFICE_ROLES: Role[] = ["admin", "backoffice"];
const READER_ROLES: Role[] = [...OFFICE_ROLES, "accountant"];

/**
 * The roles that may open each route, by path pattern; the first match applies and an unlisted route is open to all.
 * This only spares users a screen that cannot work: the server enforces the same rules on the data.
 */
const ROUTE_ROLES: [RegExp, Role[]][] = [
  [/^settings\/(provider|series|members|audit|export)/, ["admin"]],
  [/^(documents|contacts|products|price-lists|payments|banks|notes|warehouse)\/(.+\/)?(new|edit)$/, OFFICE_ROLES],
  [/^documents\/(previous|.+\/(credit|convert))$/, OFFICE_ROLES],
  [/^pos\/review/, READER_ROLES],
  [/^pos\/registers/, OFFICE_ROLES],
  [/^(imports|banks\/.+\/import)/, OFFICE_ROLES],
  [/^pos/, [...OFFICE_ROLES, "cashier"]],
  [/^(products|warehouse)/, [...READER_ROLES, "cashier"]],
  [/^(deliveries|notes)/, [...READER_ROLES, "driver"]],
  [/^(index|documents|contacts|price-lists|payments|banks|reports|transmissions|search)/, READER_ROLES],
];

const ROUTE_WITHOUT_COMPANY = /^(companies|overview|settings\/(profile|devices|privacy|delete-account))/;

/** `routeName` is a file path under app/(app), such as "documents/[id]/edit". */
export function canOpenRoute(role: Role, routeName: string): boolean {
  const roles = ROUTE_ROLES.find(([pattern]) => pattern.test(routeName))?.[1] ?? ALL_ROLES;
  return roles.includes(role);
}

export function needsCompany(routeName: string): boolean {
  return !ROUTE_WITHOUT_COMPANY.test(routeName);
}

/** True for the roles that may change contacts, products, documents and payments. */
export function useCanWrite(): boolean {
  const role = useRole();
  return role !== null && OFFICE_ROLES.includes(role);
}
