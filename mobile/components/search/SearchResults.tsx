import { useRouter } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ContactRow } from "@/components/contacts/ContactRow";
import { DocumentRow } from "@/components/documents/DocumentRow";
import { ProductRow } from "@/components/products/ProductRow";
import { NoResultsState, QueryList, Row } from "@/components/ui";
import { useContactsQuery } from "@/lib/api/contacts";
import { useDocumentsQuery } from "@/lib/api/documents";
import { useProductsQuery } from "@/lib/api/products";

export const RESULT_KINDS = ["contacts", "products", "documents"] as const;

type ResultKind = (typeof RESULT_KINDS)[number];
export type SearchScope = ResultKind | "all";

interface SearchResultsProps {
  search: string;
  scope: SearchScope;
  onScopeChange: (scope: SearchScope) => void;
}

interface Result {
  id: string;
  kind: ResultKind;
  row: ReactElement;
}

const PAGE_SIZE = 20;
const MAX_RESULTS_PER_KIND = 4;

/** Memoized, so that its rows render when `search` changes and not on each keystroke. */
export const SearchResults = memo(function SearchResults({ search, scope, onScopeChange }: SearchResultsProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const filters = { search, page_size: PAGE_SIZE };
  const queries = {
    contacts: useContactsQuery(filters),
    products: useProductsQuery(filters),
    documents: useDocumentsQuery(filters),
  };
  const results: Record<ResultKind, Result[] | undefined> = {
    contacts: queries.contacts.data?.map((contact) => ({
      id: contact.id,
      kind: "contacts",
      row: <ContactRow contact={contact} onPress={() => router.push(`/contacts/${contact.id}`)} />,
    })),
    products: queries.products.data?.map((product) => ({
      id: product.id,
      kind: "products",
      row: <ProductRow product={product} onPress={() => router.push(`/products/${product.id}`)} />,
    })),
    documents: queries.documents.data?.map((document) => ({
      id: document.id,
      kind: "documents",
      row: <DocumentRow document={document} />,
    })),
  };

  function getTopResults(kind: ResultKind): Result[] {
    const kindResults = results[kind] ?? [];
    if (kindResults.length <= MAX_RESULTS_PER_KIND) return kindResults;
    const row = <Row title={t("search.showAll")} titleColor="accentText" onPress={() => onScopeChange(kind)} />;
    return [...kindResults.slice(0, MAX_RESULTS_PER_KIND), { id: kind, kind, row }];
  }

  // Partial results would read as "no such record", so the combined list shows the state of any query without data.
  const incompleteQuery = Object.values(queries).find((query) => query.data === undefined);
  const combinedQuery = {
    data: incompleteQuery ? undefined : RESULT_KINDS.flatMap(getTopResults),
    error: incompleteQuery?.error,
    fetchStatus: incompleteQuery?.fetchStatus ?? "idle",
    refetch: () => Promise.all(Object.values(queries).map((query) => query.refetch())),
  };

  return (
    <QueryList<Result>
      query={scope === "all" ? combinedQuery : { ...queries[scope], data: results[scope] }}
      getSectionTitle={(result) => t(`search.scopes.${result.kind}`)}
      renderItem={(result) => result.row}
      emptyState={<NoResultsState />}
    />
  );
});
