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

interface ControlAttributes {
  id: string;
  "aria-invalid": boolean;
  "aria-describedby": string | undefined;
}

export function TextField({
  label,
  hint,
  issue,
  error,
  zazaki,
  ...props
}: FieldProps & ComponentProps<"input">): ReactNode {
  return (
    <Field
      {...{ label, hint, issue, error, zazaki }}
      renderControl={(attributes) => <input {...attributes} {...props} />}
    />
  );
}

export function TextAreaField({
  label,
  hint,
  issue,
  error,
  zazaki,
  ...props
}: FieldProps & ComponentProps<"textarea">): ReactNode {
  return (
    <Field
      {...{ label, hint, issue, error, zazaki }}
      renderControl={(attributes) => <textarea {...attributes} {...props} />}
    />
  );
}

interface SelectFieldProps extends Omit<FieldProps, "zazaki">, ComponentProps<"select"> {
  options: readonly { value: string | number; label: string }[];
}

export function SelectField({ label, hint, issue, error, options, ...props }: SelectFieldProps): ReactNode {
  return (
    <Field
      {...{ label, hint, issue, error }}
      renderControl={(attributes) => (
        <select {...attributes} {...props}>
          {options.map((option) => (
            <option key={option.value} value={option.value}>
              {option.label}
            </option>
          ))}
        </select>
      )}
    />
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
  renderControl: (attributes: ControlAttributes) => ReactNode;
}

function Field({ label, hint, issue, error, zazaki = false, renderControl }: FieldLayoutProps): ReactNode {
  const { fieldIssues } = useMessages(COMMON_MESSAGES);
  const controlId = useId();
  const descriptionId = useId();
  const errorText = error ?? (issue && fieldIssues[issue]);
  const description = errorText ?? hint;
  return (
    <div className="field">
      <label htmlFor={controlId}>{label}</label>
      {renderControl({
        id: controlId,
        "aria-invalid": errorText !== undefined,
        "aria-describedby": description === undefined ? undefined : descriptionId,
        ...(zazaki && ZAZAKI_ATTRIBUTES),
      })}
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
