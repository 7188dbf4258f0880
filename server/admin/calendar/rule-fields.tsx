import range from "lodash/range";
import type { ReactNode } from "react";
import { type DateRule, MAX_DAY_COUNT, MAX_HIJRI_DAY, WEEKDAYS, WEEKS_OF_MONTH } from "@/core/calendar/date-rule";
import { SelectField, TextAreaField } from "@/server/admin/components/fields";
import type { FieldTexts } from "@/server/admin/documents/document-form-state";
import { useLanguage, useMessages } from "@/server/admin/localization";
import { CALENDAR_MESSAGES } from "./calendar-messages";
import { listMonthNames, listWeekdayNames } from "./format-dates";

const RULE_KINDS: DateRule["kind"][] = ["fixed", "range", "weekday", "hijri", "listed"];

interface RuleFieldsProps {
  values: FieldTexts;
  errors: FieldTexts;
}

interface Option {
  value: string | number;
  label: string;
}

/** A choice of rule kinds. The stylesheet shows the fields of the checked kind only. */
export function RuleFields({ values, errors }: RuleFieldsProps): ReactNode {
  const { columns, ruleKinds } = useMessages(CALENDAR_MESSAGES);
  return (
    <fieldset>
      <legend>{columns.rule}</legend>
      {RULE_KINDS.map((kind) => (
        <div key={kind} className="rule-kind">
          <label className="checkbox">
            <input type="radio" name="kind" value={kind} defaultChecked={kind === (values.kind ?? "fixed")} />
            <span>
              {ruleKinds[kind].label} <span className="hint">({ruleKinds[kind].example})</span>
            </span>
          </label>
          <div className="rule-fields">
            <KindFields kind={kind} values={values} errors={errors} />
          </div>
        </div>
      ))}
    </fieldset>
  );
}

function KindFields({ kind, values, errors }: RuleFieldsProps & { kind: DateRule["kind"] }): ReactNode {
  const language = useLanguage();
  const { fields, weeks, hijriMonths } = useMessages(CALENDAR_MESSAGES);
  const days = listNumberOptions(31);
  const months = listMonthOptions(listMonthNames(language));
  const weekdayNames = listWeekdayNames(language);

  function renderSelect(path: string, label: string, options: Option[]): ReactNode {
    const name = `${kind}.${path}`;
    return (
      <SelectField
        key={name}
        name={name}
        label={label}
        options={options}
        defaultValue={values[name]}
        error={errors[name]}
      />
    );
  }

  const dayCountField = renderSelect("dayCount", fields.dayCount, listNumberOptions(MAX_DAY_COUNT));
  switch (kind) {
    case "fixed":
      return [renderSelect("date.day", fields.day, days), renderSelect("date.month", fields.month, months)];
    case "range":
      return [
        renderSelect("start.day", fields.startDay, days),
        renderSelect("start.month", fields.startMonth, months),
        renderSelect("end.day", fields.endDay, days),
        renderSelect("end.month", fields.endMonth, months),
      ];
    case "weekday": {
      const weekOptions = WEEKS_OF_MONTH.map((value) => ({ value, label: weeks[value] }));
      const weekdayOptions = WEEKDAYS.map((value, index) => ({ value, label: weekdayNames[index] ?? value }));
      return [
        renderSelect("month", fields.month, months),
        renderSelect("week", fields.week, weekOptions),
        renderSelect("weekday", fields.weekday, weekdayOptions),
        dayCountField,
      ];
    }
    case "hijri":
      return [
        renderSelect("day", fields.day, listNumberOptions(MAX_HIJRI_DAY)),
        renderSelect("month", fields.hijriMonth, listMonthOptions(hijriMonths)),
        dayCountField,
      ];
    case "listed":
      return (
        <>
          <TextAreaField
            name="listed.startDates"
            rows={4}
            label={fields.startDates}
            hint={fields.startDatesHint}
            defaultValue={values["listed.startDates"]}
            error={errors["listed.startDates"]}
          />
          {dayCountField}
        </>
      );
  }
}

function listNumberOptions(maximum: number): Option[] {
  return range(1, maximum + 1).map((value) => ({ value, label: String(value) }));
}

function listMonthOptions(monthNames: string[]): Option[] {
  return monthNames.map((label, index) => ({ value: index + 1, label }));
}
