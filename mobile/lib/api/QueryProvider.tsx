import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type PropsWithChildren, useEffect, useState } from "react";

import { useSessionStore } from "@/lib/store/session";

import { createPersistOptions, createQueryClient, deleteOtherQueryCaches, getIdentity } from "./query-client";

function IdentityQueryProvider({ identity, children }: PropsWithChildren<{ identity: string }>) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(identity));

  useEffect(() => {
    void deleteOtherQueryCaches(identity);
  }, [identity]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}

/** Gives each user, company and role a cache of its own. `children` remount when one of the three changes. */
export function QueryProvider({ children }: PropsWithChildren) {
  const identity = useSessionStore(getIdentity);
  return (
    <IdentityQueryProvider key={identity} identity={identity}>
      {children}
    </IdentityQueryProvider>
  );
}
