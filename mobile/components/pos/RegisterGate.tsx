import type { ReactNode } from "react";

import { QueryScreen } from "@/components/ui";
import { type RegisterProfile, useRegisterProfileQuery } from "@/lib/offline/register-snapshot";

interface RegisterGateProps {
  title: string;
  children: (profile: RegisterProfile) => ReactNode;
}

/** Renders a screen once this device's register is known. The first set-up needs a connection. */
export function RegisterGate({ title, children }: RegisterGateProps) {
  const profileQuery = useRegisterProfileQuery();
  return (
    <QueryScreen title={title} query={profileQuery}>
      {children}
    </QueryScreen>
  );
}
