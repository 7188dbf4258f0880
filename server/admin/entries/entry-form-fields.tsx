import type { ReactNode } from "react";
import { type Example, GENDERS, WORD_TYPES } from "@/core/lexicon/entry";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import { Columns } from "@/server/admin/components/containers";
import { CheckboxField, SelectField, TextAreaField, TextField } from "@/server/admin/components/fields";
import { Notice } from "@/server/admin/components/notice";
import { useMessages } from "@/server/admin/localization";
import { EntryChanges } from "./entry-changes";
import type { EntryFormState } from "./entry-form-state";
import { ENTRY_MESSAGES } from "./entry-messages";

const EMPTY_EXAMPLE: Example = { zazaki: "", turkish: "", source: null };

interface FormProps {
  form: EntryFormState;
}

/** The fields that `entryFormSchema` decodes. `isCompact` folds the less used ones away until there is an error. */
export function EntryFormFields({ form, isCompact = false }: FormProps & { isCompact?: boolean }): ReactNode {
  const { invalidForm } = useMessages(COMMON_MESSAGES);
  const messages = useMessages(ENTRY_MESSAGES);
  const { values, revision, errors, conflict } = form;
  return (
    <>
      {errors !== undefined && <Notice tone="error">{invalidForm}</Notice>}
      {conflict !== undefined && (
        <>
          <Notice tone="error">{messages.conflict(conflict.after.updatedBy ?? messages.contributor)}</Notice>
          <EntryChanges {...conflict} />
        </>
      )}
      {revision !== undefined && <input type="hidden" name="revision" value={revision} />}
      <HeadwordFields form={form} />
      <ListField form={form} name="senses" />
      {[...values.examples, EMPTY_EXAMPLE].map((example, index) => (
        <ExampleFields key={index} form={form} example={example} index={index} />
      ))}
      <details open={!isCompact || errors !== undefined}>
        <summary>{messages.moreFields}</summary>
        <div className="stack">
          <Columns>
            <ListField form={form} name="variants" />
            <ListField form={form} name="tags" />
          </Columns>
          <ListField form={form} name="sources" />
          <CheckboxField
            name="excludeFromGames"
            label={messages.fields.excludeFromGames}
            defaultChecked={values.excludeFromGames}
          />
        </div>
      </details>
    </>
  );
}

function HeadwordFields({ form }: FormProps): ReactNode {
  const { wordTypes, genders } = useMessages(COMMON_MESSAGES);
  const { fields } = useMessages(ENTRY_MESSAGES);
  const getError = useErrorLookup(form);
  const { headword, type, gender } = form.values;
  return (
    <Columns>
      <TextField name="headword" label={fields.headword} defaultValue={headword} error={getError("headword")} zazaki />
      <SelectField
        name="type"
        label={fields.type}
        defaultValue={type}
        options={WORD_TYPES.map((value) => ({ value, label: wordTypes[value] }))}
      />
      <SelectField
        name="gender"
        label={fields.gender}
        defaultValue={gender}
        options={GENDERS.map((value) => ({ value, label: genders[value] }))}
      />
    </Columns>
  );
}

function ListField({ form, name }: FormProps & { name: "senses" | "variants" | "tags" | "sources" }): ReactNode {
  const messages = useMessages(ENTRY_MESSAGES);
  const getError = useErrorLookup(form);
  const items = form.values[name];
  return (
    <TextAreaField
      name={name}
      label={messages.fields[name]}
      className="auto-height"
      rows={items.length + 1}
      defaultValue={items.join("\n")}
      hint={name === "senses" ? messages.sensesHint : messages.listHint}
      error={getError(name)}
      zazaki={name === "variants"}
    />
  );
}

function ExampleFields({ form, example, index }: FormProps & { example: Example; index: number }): ReactNode {
  const { optional } = useMessages(COMMON_MESSAGES);
  const messages = useMessages(ENTRY_MESSAGES);
  const getError = useErrorLookup(form);
  const columns = [
    { key: "zazaki", name: "exampleZazaki", label: messages.fields.examples, placeholder: optional, zazaki: true },
    { key: "turkish", name: "exampleTurkish", label: messages.exampleTranslation },
    { key: "source", name: "exampleSource", label: messages.exampleSource },
  ] as const;
  return (
    <Columns>
      {columns.map(({ key, ...props }) => (
        <TextAreaField
          key={key}
          className="auto-height"
          defaultValue={example[key] ?? ""}
          error={getError(`examples.${index}.${key}`)}
          {...props}
        />
      ))}
    </Columns>
  );
}

function useErrorLookup({ errors }: EntryFormState): (path: string) => string | undefined {
  const { fieldErrors } = useMessages(ENTRY_MESSAGES);
  return (path) => {
    const code = errors?.[path];
    return code && fieldErrors[code];
  };
}
