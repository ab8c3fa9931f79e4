import { useState } from 'react';

import { validateName, validateOptionalText } from '@/lib/forms';

type NameField = {
  name: string;
  isDirty: boolean;
  setName: (name: string) => void;
  /** Returns whether the name is valid, and shows the error if it is not. */
  validate: () => boolean;
  inputProps: { value: string; onChangeText: (name: string) => void; error: string | null };
};

/** A required name. "Too long" shows while typing; "required" only after a submission. */
export function useNameField(initialName: string, maxLength: number): NameField {
  const [{ name, error }, setState] = useState({
    name: initialName,
    error: validateOptionalText(initialName, maxLength),
  });

  function setName(nextName: string): void {
    setState({ name: nextName, error: validateOptionalText(nextName, maxLength) });
  }

  function validateField(): boolean {
    const nextError = validateName(name, maxLength);
    setState({ name, error: nextError });
    return nextError === null;
  }

  return {
    name,
    isDirty: name !== initialName,
    setName,
    validate: validateField,
    inputProps: { value: name, onChangeText: setName, error },
  };
}
