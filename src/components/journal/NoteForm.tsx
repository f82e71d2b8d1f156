import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import type { NoteFormState } from "@/hooks/journal/useNoteForm";

interface NoteFormProps {
  form: NoteFormState;
  title: string;
  subtitle: string | undefined;
  label: string;
  placeholder: string;
  characterLimit: number;
  /** Set if the note's plant or check has been deleted, which leaves nothing to save to. */
  deletionMessage: string | undefined;
  children?: ReactNode;
}

export function NoteForm({
  form,
  title,
  subtitle,
  deletionMessage,
  children,
  ...fieldProps
}: NoteFormProps): ReactElement {
  return (
    <ScrollScreen
      header={<NavigationHeader title={title} subtitle={subtitle} leadingButton="close" />}
      footer={
        <Button
          label="Save"
          isLoading={form.isSaving}
          isDisabled={deletionMessage !== undefined}
          onPress={form.saveNote}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="text"
        multiline
        autoFocus
        hint={deletionMessage}
        style={styles.input}
        {...fieldProps}
      />
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 160 } });
