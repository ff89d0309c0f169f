import { useCompanySync } from "@/components/companies/use-company-sync";
import { RegisterTasks } from "@/components/pos/RegisterTasks";
import { useSignInOffer } from "@/components/trial/use-sign-in-offer";
import { useLiveEvents } from "@/lib/api/events";
import { canOpenRoute } from "@/lib/navigation/access";
import { useOutboxSync } from "@/lib/offline/use-outbox-sync";
import { useSessionStore } from "@/lib/store/session";

/** Runs the work that continues on every screen of a signed-in user. */
export function BackgroundTasks() {
  const company = useSessionStore((state) => state.company);
  useCompanySync();
  useLiveEvents();
  useOutboxSync();
  useSignInOffer();
  return company && canOpenRoute(company.role, "pos") ? <RegisterTasks companyId={company.id} /> : null;
}
