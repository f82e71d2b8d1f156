import axios from "axios";
import { useEffect, useState, type ReactElement } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { FAULTS_PATH, type Faults } from "./fake-server/faults";

const PRESETS: { label: string; faults: Faults }[] = [
  { label: "No fault", faults: {} },
  { label: "Status 500", faults: { status: 500 } },
  { label: "Status 422", faults: { status: 422 } },
  { label: "Status 429", faults: { status: 429 } },
  { label: "Delay of 3 s", faults: { delayMs: 3000 } },
  { label: "Delay past the timeout", faults: { delayMs: 20_000 } },
  { label: "Dropped response", faults: { dropsResponse: true } },
];

/** A tab on the screen's edge that sets the in-memory server's faults. */
export function FaultPanel({ apiUrl }: { apiUrl: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [faults, setFaults] = useState<Faults>({});
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const url = `${apiUrl}${FAULTS_PATH}`;

  useEffect(() => {
    if (!isOpen) return;
    axios.get<Faults>(url).then(
      ({ data }) => setFaults(data),
      (error) => setErrorMessage(String(error)),
    );
  }, [isOpen, url]);

  function applyFaults(newFaults: Faults): void {
    setErrorMessage(null);
    axios.put(url, newFaults).then(
      () => setFaults(newFaults),
      (error) => setErrorMessage(String(error)),
    );
  }

  return (
    <View style={styles.panel}>
      <Pressable role="button" aria-label="Server faults" onPress={() => setIsOpen(!isOpen)}>
        <Text style={isOpen ? styles.row : styles.tab}>{isOpen ? "Server faults ›" : "‹"}</Text>
      </Pressable>
      {isOpen &&
        PRESETS.map((preset) => {
          const isChecked = JSON.stringify(preset.faults) === JSON.stringify(faults);
          return (
            <Pressable
              key={preset.label}
              role="radio"
              aria-checked={isChecked}
              onPress={() => applyFaults(preset.faults)}
            >
              <Text style={styles.row}>{`${isChecked ? "●" : "○"}  ${preset.label}`}</Text>
            </Pressable>
          );
        })}
      {isOpen && errorMessage !== null && <Text style={styles.row}>{errorMessage}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: "absolute",
    top: "25%",
    right: 0,
    maxWidth: 240,
    borderTopLeftRadius: 12,
    borderBottomLeftRadius: 12,
    backgroundColor: "black",
    opacity: 0.85,
  },
  tab: { paddingHorizontal: 6, paddingVertical: 14, color: "white" },
  row: { paddingHorizontal: 16, paddingVertical: 13, color: "white" },
});
