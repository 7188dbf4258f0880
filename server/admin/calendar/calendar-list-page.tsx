import { mdiCalendarMonth, mdiPencilOutline, mdiPlus } from "@mdi/js";
import type { ReactNode } from "react";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import { ButtonLink } from "@/server/admin/components/button";
import { Actions, Card } from "@/server/admin/components/containers";
import { EmptyState } from "@/server/admin/components/empty-state";
import { Badge } from "@/server/admin/components/notice";
import { Page } from "@/server/admin/components/page";
import { Table } from "@/server/admin/components/table";
import { DeletedDocuments, LastChange } from "@/server/admin/documents/document-list-parts";
import { DOCUMENT_MESSAGES } from "@/server/admin/documents/document-messages";
import { getDocumentUrl, getNewDocumentUrl } from "@/server/admin/documents/document-urls";
import { useLanguage, useMessages } from "@/server/admin/localization";
import type { StoredDocument } from "@/server/dictionary/document-store";
import { CALENDAR_MESSAGES } from "./calendar-messages";
import { describeRule, formatUpcomingDates } from "./format-dates";
import { NameSummary } from "./names-page";
import { SpecialDayName } from "./special-day-name";

export function MissingCalendarPage(): ReactNode {
  const { emptyTitle, emptyDescription } = useMessages(CALENDAR_MESSAGES);
  return (
    <Page title={useMessages(COMMON_MESSAGES).sections.calendar}>
      <EmptyState icon={mdiCalendarMonth} title={emptyTitle} description={emptyDescription}>
        <ButtonLink href={ADMIN_PATHS.transfer}>{useMessages(DOCUMENT_MESSAGES).loadContent}</ButtonLink>
      </EmptyState>
    </Page>
  );
}

interface CalendarListPageProps {
  names: StoredDocument<"calendar_names">;
  specialDays: StoredDocument<"special_day">[];
}

export function CalendarListPage({ names, specialDays }: CalendarListPageProps): ReactNode {
  const messages = useMessages(CALENDAR_MESSAGES);
  const { sections, edit } = useMessages(COMMON_MESSAGES);
  const { lastChange } = useMessages(DOCUMENT_MESSAGES);
  const { name, rule, nextDate } = messages.columns;
  const activeDays = specialDays.filter((stored) => !stored.isDeleted);
  const deletedDays = specialDays
    .filter((stored) => stored.isDeleted)
    .map((stored) => ({ ...stored, title: stored.content.zazakiName ?? stored.content.turkishName }));
  const newDayButton = (
    <ButtonLink variant="primary" icon={mdiPlus} href={getNewDocumentUrl(ADMIN_PATHS.calendar)}>
      {messages.newSpecialDay}
    </ButtonLink>
  );

  return (
    <Page title={sections.calendar} actions={newDayButton}>
      {activeDays.length === 0 ? (
        <EmptyState
          icon={mdiCalendarMonth}
          title={messages.noSpecialDaysTitle}
          description={messages.noSpecialDaysDescription}
        />
      ) : (
        <Table label={messages.specialDays} headers={[name, rule, nextDate, lastChange]}>
          {activeDays.map((stored) => (
            <SpecialDayRow key={stored.id} stored={stored} />
          ))}
        </Table>
      )}
      <Card title={messages.names}>
        <NameSummary names={names.content} />
        <Actions>
          <ButtonLink icon={mdiPencilOutline} href={getDocumentUrl(ADMIN_PATHS.calendar, names.id)}>
            {edit}
          </ButtonLink>
        </Actions>
      </Card>
      <DeletedDocuments listPath={ADMIN_PATHS.calendar} documents={deletedDays} />
    </Page>
  );
}

function SpecialDayRow({ stored }: { stored: StoredDocument<"special_day"> }): ReactNode {
  const { zazakiName, turkishName, rule } = stored.content;
  const language = useLanguage();
  const { noUpcomingDate } = useMessages(CALENDAR_MESSAGES);
  return (
    <tr>
      <td>
        <a className="entry-link" href={getDocumentUrl(ADMIN_PATHS.calendar, stored.id)}>
          <SpecialDayName specialDay={stored.content} />
        </a>
        {zazakiName !== null && <p className="hint">{turkishName}</p>}
      </td>
      <td>{describeRule(rule, language)}</td>
      <td>{formatUpcomingDates(rule, language)[0] ?? <Badge tone="warning">{noUpcomingDate}</Badge>}</td>
      <td>
        <LastChange change={stored} />
      </td>
    </tr>
  );
}
