import { type Account, type Role, selectCompany, signIn } from "./accounts";

/** Returns a new user who has accepted an invitation to the company of `admin`. */
export async function addMember(admin: Account, role: Role): Promise<Account> {
  const account = await signIn();
  const invitation = await admin.api.post("/invitations", { email: account.user.email, role });
  return selectCompany(account, await account.api.post(`/received-invitations/${invitation.id}/accept`));
}
