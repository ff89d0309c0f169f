import { use, useEffect, useRef } from "react";
import { useFormState, type Control, type FieldValues } from "react-hook-form";
import { View, type ViewInstance } from "react-native";

import { Notice } from "../content/Notice";
import { ScrollToViewContext } from "../layout/ScrollBody";

/** Shows, and scrolls to, the message that `applyErrorToForm` could not put at a field. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const message = useFormState({ control }).errors.root?.server?.message;
  const viewRef = useRef<ViewInstance>(null);
  const scrollToView = use(ScrollToViewContext);

  useEffect(() => {
    if (message) scrollToView(viewRef.current);
  }, [message, scrollToView]);

  if (!message) return null;
  return (
    <View ref={viewRef}>
      <Notice tone="danger" message={message} />
    </View>
  );
}
