import type { ReactNode } from "react";
import type { CalendarNames } from "@/core/calendar/calendar-content";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { Columns } from "@/server/admin/components/containers";
import { TextField } from "@/server/admin/components/fields";
import type { DocumentFormState } from "@/server/admin/documents/document-form-state";
import { DocumentPage } from "@/server/admin/documents/document-page";
import { useLanguage, useMessages } from "@/server/admin/localization";
import { CALENDAR_MESSAGES } from "./calendar-messages";
import { listMonthNames, listWeekdayNames } from "./format-dates";

export function NamesPage({ state }: { state: DocumentFormState<"calendar_names"> }): ReactNode {
  const language = useLanguage();
  const messages = useMessages(CALENDAR_MESSAGES);
  const lists = [
    { listName: "monthNames", legend: messages.months, labels: listMonthNames(language) },
    { listName: "weekdayNames", legend: messages.weekdays, labels: listWeekdayNames(language) },
  ];
  return (
    <DocumentPage
      title={messages.names}
      listPath={ADMIN_PATHS.calendar}
      state={state}
      canDelete={false}
      renderPreview={(names) => <NameSummary names={names} />}
    >
      {lists.map(({ listName, legend, labels }) => (
        <fieldset key={listName}>
          <legend>
            <h2>{legend}</h2>
          </legend>
          <Columns>
            {labels.map((label, index) => {
              const name = `${listName}.${index}`;
              return (
                <TextField
                  key={name}
                  zazaki
                  name={name}
                  label={label}
                  defaultValue={state.values[name]}
                  error={state.errors[name]}
                />
              );
            })}
          </Columns>
        </fieldset>
      ))}
    </DocumentPage>
  );
}

export function NameSummary({ names }: { names: CalendarNames }): ReactNode {
  const { months, weekdays } = useMessages(CALENDAR_MESSAGES);
  return (
    <dl className="facts">
      <dt>{months}</dt>
      <dd lang="zza">{names.monthNames.join(", ")}</dd>
      <dt>{weekdays}</dt>
      <dd lang="zza">{names.weekdayNames.join(", ")}</dd>
    </dl>
  );
}
