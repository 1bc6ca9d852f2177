import { useStore } from "@tanstack/react-form";
import { useState } from "react";

import { getFirstError, useFieldContext } from "@/components/form/formContext";
import {
  TextInputBox,
  type TextInputBoxProps,
} from "@/components/TextInputBox";
import { useFormatter } from "@/hooks/useFormatter";
import { parseDecimal } from "@/lib/parseDecimal";

/** Edits a number with a decimal comma or point. The value is NaN while the text is no number. */
export function DecimalField(props: TextInputBoxProps) {
  const field = useFieldContext<number>();
  const value = useStore(field.store, (state) => state.value);
  const error = useStore(field.store, getFirstError);
  const { formatInputNumber } = useFormatter();
  const [typedText, setTypedText] = useState("");
  // The typed text ("7,") is kept until the form sets another value.
  const isTypedTextCurrent = Object.is(parseDecimal(typedText), value);

  function handleChangeText(text: string) {
    setTypedText(text);
    field.handleChange(parseDecimal(text));
  }

  return (
    <TextInputBox
      inputMode="decimal"
      value={isTypedTextCurrent ? typedText : formatInputNumber(value)}
      error={error}
      onChangeText={handleChangeText}
      onBlur={field.handleBlur}
      {...props}
    />
  );
}
