import { fireEvent, screen } from "@testing-library/react-native";
import { AxiosError } from "axios";

import { renderScreen } from "@/__tests__/support";
import { EmptyState, QueryList, Row, type QueryState } from "@/components/ui";

type Item = { id: string; day: string };

function renderList(state: Partial<QueryState<Item[]>>, { isFiltered = false } = {}) {
  const query: QueryState<Item[]> = { data: undefined, error: null, fetchStatus: "idle", refetch: jest.fn(), ...state };
  return renderScreen(() => (
    <QueryList
      query={query}
      isFiltered={isFiltered}
      renderItem={(item) => <Row title={item.id} />}
      getSectionTitle={(item) => item.day}
      emptyState={<EmptyState icon="cube-outline" title="Κενή λίστα" />}
    />
  ));
}

test("a loading list shows a skeleton", async () => {
  await renderList({ fetchStatus: "fetching" });

  expect(screen.getByRole("progressbar", { name: "Φόρτωση" })).toBeOnTheScreen();
});

test.each([
  [false, "Κενή λίστα"],
  [true, "Κανένα αποτέλεσμα"],
])("an empty list with isFiltered %s shows %s", async (isFiltered, expectedTitle) => {
  await renderList({ data: [] }, { isFiltered });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test("a failed list offers a retry", async () => {
  const refetch = jest.fn(async () => undefined);
  await renderList({ error: new AxiosError("Network Error"), refetch });

  await fireEvent.press(screen.getByRole("button", { name: "Δοκιμάστε ξανά" }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test("cached rows stay visible when a refetch fails", async () => {
  await renderList({ data: [{ id: "Α", day: "Σήμερα" }], error: new AxiosError("Network Error") });

  expect(screen.getByText("Α")).toBeOnTheScreen();
});

test("consecutive rows share one section heading", async () => {
  const data = [
    { id: "Α", day: "Σήμερα" },
    { id: "Β", day: "Σήμερα" },
    { id: "Γ", day: "Χθες" },
  ];
  await renderList({ data });

  expect(screen.getAllByRole("heading").map((heading) => heading.props.children)).toEqual(["ΣΗΜΕΡΑ", "ΧΘΕΣ"]);
});
