import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { ErrorCard } from "@/components/ui/ErrorCard";
import { FormTextField } from "@/components/ui/FormTextField";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import type { TextSchema } from "@/domain/validation";
import type { EditForm } from "@/hooks/ui/useEditForm";

interface NoteFormProps {
  editForm: EditForm<{ text: string }>;
  schema: TextSchema;
  title: string;
  subtitle: ReactElement | undefined;
  label: string;
  placeholder: string;
  characterLimit: number;
  /** Set if the note's plant or check has been deleted, which leaves nothing to save to. */
  deletedNoun: "plant" | "check" | undefined;
  children?: ReactNode;
}

export function NoteForm({
  editForm: { form, isSaving, submitForm },
  title,
  subtitle,
  deletedNoun,
  children,
  ...fieldProps
}: NoteFormProps): ReactElement {
  return (
    <ScrollScreen
      header={<NavigationHeader title={title} subtitle={subtitle} leadingButton="close" />}
      footer={
        <Button
          label="Save"
          isLoading={isSaving}
          isDisabled={deletedNoun !== undefined}
          onPress={submitForm}
        />
      }
    >
      {deletedNoun !== undefined && (
        <ErrorCard
          title="Deleted on another phone"
          message={`The ${deletedNoun} is gone. Copy what you need.`}
        />
      )}
      <FormTextField
        control={form.control}
        name="text"
        multiline
        autoFocus
        style={styles.input}
        {...fieldProps}
      />
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 160 } });
