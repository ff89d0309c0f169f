import { zodResolver } from "@hookform/resolvers/zod";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { renderScreen } from "@/__tests__/support";
import { Button, MoneyField, QuantityField, Screen, SelectField, useUnsavedChangesGuard } from "@/components/ui";
import { moneySchema, positiveQuantitySchema } from "@/lib/forms/schemas";

const schema = z.object({ price_cents: moneySchema, quantity: positiveQuantitySchema, city: z.string() });
const CITIES = "Αθήνα Βόλος Δράμα Καβάλα Κοζάνη Λαμία Λάρισα Ξάνθη Πάτρα Ρόδος Χανιά".split(" ");

async function renderForm(onSubmit: (values: unknown) => unknown = jest.fn()) {
  function FormScreen() {
    const { control, handleSubmit, formState } = useForm({
      resolver: zodResolver(schema),
      defaultValues: { price_cents: 100, quantity: "1", city: "Αθήνα" },
    });
    const allowLeaving = useUnsavedChangesGuard(formState.isDirty);
    const submitForm = handleSubmit(async (values) => {
      await onSubmit(values);
      allowLeaving();
      router.back();
    });
    return (
      <Screen title="Φόρμα" footer={<Button label="Αποθήκευση" onPress={submitForm} />}>
        <MoneyField control={control} name="price_cents" label="Τιμή" />
        <QuantityField control={control} name="quantity" label="Ποσότητα" />
        <SelectField
          control={control}
          name="city"
          label="Πόλη"
          options={CITIES.map((label) => ({ value: label, label }))}
        />
      </Screen>
    );
  }
  const result = await renderScreen(FormScreen, { route: "form" });
  await act(() => router.push("/form"));
  return { ...result, onSubmit };
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole("button", { name }));

test("a decimal comma is submitted as cents and as a decimal string", async () => {
  const { onSubmit } = await renderForm();

  await fireEvent.changeText(screen.getByLabelText("Τιμή"), "12,5");
  await fireEvent.changeText(screen.getByLabelText("Ποσότητα"), "0,450");
  await pressButton("Αποθήκευση");

  expect(onSubmit).toHaveBeenCalledWith({ price_cents: 1250, quantity: "0.45", city: "Αθήνα" });
});

test("an amount is not reformatted while it is being typed", async () => {
  await renderForm();

  await fireEvent.changeText(screen.getByLabelText("Τιμή"), "12,");

  expect(screen.getByLabelText("Τιμή")).toHaveDisplayValue("12,");
});

test.each([
  ["Τιμή", "1.234", "Γράψτε ποσό με έως δύο δεκαδικά, π.χ. 1500 ή 1.500,50."],
  ["Τιμή", "", "Συμπληρώστε το πεδίο."],
  ["Ποσότητα", "1,2345", "Γράψτε ποσότητα με έως τρία δεκαδικά, π.χ. 1,5."],
  ["Ποσότητα", "0", "Η τιμή πρέπει να είναι μεγαλύτερη από το μηδέν."],
])("the field %s refuses %j with a message", async (label, text, expectedMessage) => {
  await renderForm();

  await fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButton("Αποθήκευση");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("a long select list is searched without accents", async () => {
  await renderForm();

  await pressButton("Πόλη: Αθήνα");
  await fireEvent.changeText(screen.getByLabelText("Αναζήτηση"), "χανια");
  await fireEvent.press(screen.getByRole("radio"));

  expect(screen.getByRole("button", { name: "Πόλη: Χανιά" })).toBeOnTheScreen();
});

test("a button ignores presses while its promise is pending", async () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  await renderScreen(() => <Button label="Έκδοση" onPress={onPress} />);

  await pressButton("Έκδοση");
  await pressButton("Έκδοση");

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ["Συνέχεια επεξεργασίας", "/form"],
  ["Απόρριψη", "/"],
])("leaving an edited form and answering %s ends at %s", async (answer, expectedPathname) => {
  const { getPathname } = await renderForm();
  await fireEvent.changeText(screen.getByLabelText("Τιμή"), "2");

  await pressButton("Πίσω");
  await pressButton(answer);

  expect(getPathname()).toBe(expectedPathname);
});

test("a saved form leaves without a question", async () => {
  const { getPathname } = await renderForm();
  await fireEvent.changeText(screen.getByLabelText("Τιμή"), "2");

  await pressButton("Αποθήκευση");

  expect(getPathname()).toBe("/");
});
