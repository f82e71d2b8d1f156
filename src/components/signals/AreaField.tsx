import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import { parseAreaInput } from "@/domain/areaInput";

export function AreaField({ onSubmit }: { onSubmit: (geohash: string) => void }): ReactElement {
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  function submitText(): void {
    // The keyboard would cover an error message.
    Keyboard.dismiss();
    const input = parseAreaInput(text);
    if (input.type === "valid") onSubmit(input.geohash);
    else setError(input.message);
  }

  return (
    <TextField
      label="Or enter an area code (geohash)"
      placeholder="e.g. u4pr"
      hint="Or paste coordinates from a maps app."
      value={text}
      error={error}
      onChangeText={changeText}
      onSubmitEditing={submitText}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={<Button label="Show" variant="secondary" onPress={submitText} />}
    />
  );
}
