import type { ReactNode } from "react";
import type { SpecialDay } from "@/core/calendar/calendar-content";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import { Columns } from "@/server/admin/components/containers";
import { CheckboxField, TextAreaField, TextField } from "@/server/admin/components/fields";
import { Notice } from "@/server/admin/components/notice";
import { Table } from "@/server/admin/components/table";
import type { DocumentFormState } from "@/server/admin/documents/document-form-state";
import { DocumentPage } from "@/server/admin/documents/document-page";
import { useLanguage, useMessages } from "@/server/admin/localization";
import { CALENDAR_MESSAGES } from "./calendar-messages";
import { describeRule, formatUpcomingDates } from "./format-dates";
import { RuleFields } from "./rule-fields";
import { SpecialDayName } from "./special-day-name";

export function SpecialDayPage({ state }: { state: DocumentFormState<"special_day"> }): ReactNode {
  const { stored, values, errors } = state;
  const { fields, newSpecialDay } = useMessages(CALENDAR_MESSAGES);
  const { optional } = useMessages(COMMON_MESSAGES);
  return (
    <DocumentPage
      title={stored?.content.zazakiName ?? stored?.content.turkishName ?? newSpecialDay}
      listPath={ADMIN_PATHS.calendar}
      state={state}
      renderPreview={(specialDay) => <SpecialDayPreview specialDay={specialDay} />}
    >
      <Columns>
        <TextField
          zazaki
          name="zazakiName"
          label={fields.zazakiName}
          placeholder={optional}
          defaultValue={values.zazakiName}
          error={errors.zazakiName}
        />
        <TextField
          name="turkishName"
          label={fields.turkishName}
          defaultValue={values.turkishName}
          error={errors.turkishName}
        />
      </Columns>
      <TextAreaField
        name="description"
        rows={5}
        label={fields.description}
        hint={fields.descriptionHint}
        defaultValue={values.description}
        error={errors.description}
      />
      <RuleFields values={values} errors={errors} />
      <CheckboxField
        name="isApproximate"
        label={fields.isApproximate}
        defaultChecked={values.isApproximate !== undefined}
      />
    </DocumentPage>
  );
}

function SpecialDayPreview({ specialDay }: { specialDay: SpecialDay }): ReactNode {
  const { zazakiName, turkishName, description, rule } = specialDay;
  const language = useLanguage();
  const { upcomingDates, noUpcomingDate } = useMessages(CALENDAR_MESSAGES);
  const dates = formatUpcomingDates(rule, language);
  return (
    <>
      <article className="special-day-preview">
        <b>{describeRule(rule, language)}</b>
        <h3>
          <SpecialDayName specialDay={specialDay} />
        </h3>
        {zazakiName !== null && <strong>{turkishName}</strong>}
        <p className="muted">{description}</p>
      </article>
      {dates.length === 0 ? (
        <Notice tone="warning">{noUpcomingDate}</Notice>
      ) : (
        <Table label={upcomingDates} headers={[upcomingDates]}>
          {dates.map((date) => (
            <tr key={date}>
              <td>{date}</td>
            </tr>
          ))}
        </Table>
      )}
    </>
  );
}
