import { type ComponentProps, type ReactNode, useId } from "react";
import type { FieldIssueCode } from "@/core/api/text-schemas";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import { useMessages } from "@/server/admin/localization";

/** The Zazaki letters that a Turkish keyboard lacks. */
const SPECIAL_LETTERS = ["ê", "î", "û"];
const ZAZAKI_ATTRIBUTES = { lang: "zza", spellCheck: false, autoCapitalize: "none", autoCorrect: "off" };

interface FieldProps {
  label: string;
  hint?: string;
  issue?: FieldIssueCode;
  /** A sentence to show in place of the standard one for `issue`. */
  error?: string;
  zazaki?: boolean;
}

export function TextField(props: FieldProps & ComponentProps<"input">): ReactNode {
  return <Field Control="input" {...props} />;
}

export function TextAreaField(props: FieldProps & ComponentProps<"textarea">): ReactNode {
  return <Field Control="textarea" {...props} />;
}

interface SelectFieldProps extends Omit<FieldProps, "zazaki">, ComponentProps<"select"> {
  options: readonly { value: string | number; label: string }[];
}

export function SelectField({ options, ...props }: SelectFieldProps): ReactNode {
  return (
    <Field Control="select" {...props}>
      {options.map(({ value, label }) => (
        <option key={value} value={value}>
          {label}
        </option>
      ))}
    </Field>
  );
}

export function CheckboxField({ label, ...props }: { label: string } & ComponentProps<"input">): ReactNode {
  return (
    <label className="checkbox">
      <input type="checkbox" {...props} />
      {label}
    </label>
  );
}

interface FieldLayoutProps extends FieldProps {
  Control: "input" | "textarea" | "select";
  children?: ReactNode;
}

function Field({ Control, label, hint, issue, error, zazaki = false, ...controlProps }: FieldLayoutProps): ReactNode {
  const { fieldIssues } = useMessages(COMMON_MESSAGES);
  const controlId = useId();
  const descriptionId = useId();
  const errorText = error ?? (issue && fieldIssues[issue]);
  const description = errorText ?? hint;
  return (
    <div className="field">
      <label htmlFor={controlId}>{label}</label>
      <Control
        id={controlId}
        aria-invalid={errorText !== undefined}
        aria-describedby={description === undefined ? undefined : descriptionId}
        {...(zazaki && ZAZAKI_ATTRIBUTES)}
        {...controlProps}
      />
      {zazaki && <LetterKeys />}
      {description !== undefined && (
        <p id={descriptionId} className={errorText === undefined ? "hint" : "field-error"}>
          {description}
        </p>
      )}
    </div>
  );
}

/** Shown while the field has focus; `forms.js` inserts the letter at the cursor. */
function LetterKeys(): ReactNode {
  return (
    <div className="letter-keys" lang="zza">
      {SPECIAL_LETTERS.map((letter) => (
        <button key={letter} type="button" tabIndex={-1}>
          {letter}
        </button>
      ))}
    </div>
  );
}
