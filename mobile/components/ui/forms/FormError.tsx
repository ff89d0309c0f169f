import { useFormState, type Control, type FieldValues } from "react-hook-form";

import { Notice } from "../content/Notice";
import { ScrollTarget } from "../layout/ScrollTarget";

/** Shows, and scrolls to, the message that `applyErrorToForm` could not put at a field. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const message = useFormState({ control }).errors.root?.server?.message;
  if (!message) return null;
  return (
    <ScrollTarget trigger={message}>
      <Notice tone="danger" message={message} />
    </ScrollTarget>
  );
}
