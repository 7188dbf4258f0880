import type { ReactNode } from "react";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { Button } from "@/server/admin/components/button";
import { Card } from "@/server/admin/components/containers";
import { TextField } from "@/server/admin/components/fields";
import { Form } from "@/server/admin/components/form";
import { Notice } from "@/server/admin/components/notice";
import { StandalonePage } from "@/server/admin/components/standalone-page";
import { useMessages } from "@/server/admin/localization";
import { SIGN_IN_MESSAGES } from "./sign-in-messages";

interface SignInPageProps {
  nextUrl: string;
  name?: string;
  failure?: keyof typeof SIGN_IN_MESSAGES.tr.failures;
}

export function SignInPage({ nextUrl, name, failure }: SignInPageProps): ReactNode {
  const messages = useMessages(SIGN_IN_MESSAGES);
  return (
    <StandalonePage title={messages.title}>
      <Card title={messages.title}>
        {failure !== undefined && <Notice tone="error">{messages.failures[failure]}</Notice>}
        <Form action={ADMIN_PATHS.signIn}>
          <input type="hidden" name="next" value={nextUrl} />
          <TextField
            name="name"
            label={messages.name}
            defaultValue={name}
            autoComplete="username"
            autoCapitalize="none"
            autoFocus
            required
          />
          <TextField
            name="password"
            label={messages.password}
            type="password"
            autoComplete="current-password"
            required
          />
          <Button>{messages.signIn}</Button>
        </Form>
        <p className="hint">{messages.help}</p>
      </Card>
    </StandalonePage>
  );
}
