import type { Route, TrialHandlers } from "../handler";
import { paginate } from "../records";
import { SAMPLE_MEMBERS, VISITOR } from "../sample/company";

export const accountHandlers: TrialHandlers = {
  "GET /health": () => ({ server_time: new Date().toISOString() }),
  "POST /auth/sign-out": () => undefined,
  "GET /profile": () => VISITOR,
  "GET /sessions": ({ devices }) => {
    const now = new Date().toISOString();
    const session = { id: VISITOR.id, device_name: devices.deviceName, created_at: now, last_used_at: now };
    return paginate([{ ...session, is_current: true }]);
  },
  "GET /companies": ({ state }) => paginate([state.company]),
  "GET /company": ({ state }) => state.company,
  "PATCH /company": ({ state, body }) => {
    state.company = { ...state.company, ...body, address: { ...state.company.address, ...body.address } };
    return state.company;
  },
  "GET /members": () => paginate(SAMPLE_MEMBERS),
  "GET /invitations": () => paginate([]),
  "GET /received-invitations": () => paginate([]),
  "GET /exports": () => paginate([]),
  "GET /plan": ({ state }) => ({ plan: state.company.plan, owned_company_count: 1, can_add_company: false }),
  "GET /provider-credentials": ({ state }) => ({ status: state.company.provider_status, provider_name: "" }),
  "GET /audit-entries": ({ state, query }) => {
    const entries = state.documents.flatMap(({ id, issued_at, series_code, number }) => {
      const entry = { id, resource_id: id, label: `${series_code} ${number}`, user_name: VISITOR.display_name };
      return issued_at === null ? [] : [{ ...entry, created_at: issued_at, action: "document.issued", details: {} }];
    });
    entries.sort((first, second) => Date.parse(second.created_at) - Date.parse(first.created_at));
    return paginate(entries, query);
  },
  "GET /account/deletion-preview": ({ state }) => {
    const issuedCount = state.documents.filter(({ number }) => number !== null).length;
    const counts = { issued_document_count: issuedCount, untransmitted_document_count: 0 };
    return { companies: [{ ...state.company, ...counts, other_member_count: SAMPLE_MEMBERS.length - 1 }] };
  },
};

export const DISABLED_ACCOUNT_ROUTES: Route[] = [
  "POST /auth/code",
  "POST /auth/verify",
  "PATCH /profile",
  "DELETE /sessions/{id}",
  "DELETE /account",
  "GET /tax-records",
  "POST /exports",
  "GET /exports/{id}/archive",
  "POST /companies",
  "POST /company/leave",
  "GET /company/logo",
  "POST /company/logo",
  "DELETE /company/logo",
  "PUT /lock-date",
  "PUT /plan",
  "PUT /provider-credentials",
  "POST /invitations",
  "DELETE /invitations/{id}",
  "POST /received-invitations/{id}/accept",
  "POST /received-invitations/{id}/decline",
  "DELETE /members/{id}",
  "PUT /members/{id}/role",
  "POST /members/{id}/transfer-ownership",
];
