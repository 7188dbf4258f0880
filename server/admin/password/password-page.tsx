import type { ReactNode } from "react";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import { Button } from "@/server/admin/components/button";
import { Actions, Card } from "@/server/admin/components/containers";
import { TextField } from "@/server/admin/components/fields";
import { Form } from "@/server/admin/components/form";
import { Page } from "@/server/admin/components/page";
import { useMessages } from "@/server/admin/localization";
import { usePageState } from "@/server/admin/page-context";
import { PASSWORD_MESSAGES } from "./password-messages";

const FIELD_NAMES = ["currentPassword", "newPassword", "repeatedPassword"] as const;

interface PasswordPageProps {
  errors?: Partial<Record<(typeof FIELD_NAMES)[number], string>>;
}

export function PasswordPage({ errors = {} }: PasswordPageProps): ReactNode {
  const messages = useMessages(PASSWORD_MESSAGES);
  const { save } = useMessages(COMMON_MESSAGES);
  const { editorName } = usePageState();
  return (
    <Page title={messages.title}>
      <Card>
        <Form action={ADMIN_PATHS.password}>
          {/* Tells a password manager which account to update. */}
          <input hidden readOnly autoComplete="username" value={editorName} />
          {FIELD_NAMES.map((name) => (
            <TextField
              key={name}
              name={name}
              type="password"
              label={messages[name]}
              hint={name === "newPassword" ? messages.lengthRule : undefined}
              error={errors[name]}
              autoComplete={name === "currentPassword" ? "current-password" : "new-password"}
              required
            />
          ))}
          <Actions>
            <Button>{save}</Button>
          </Actions>
        </Form>
      </Card>
    </Page>
  );
}
