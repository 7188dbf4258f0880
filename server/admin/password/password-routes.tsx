import type { FastifyInstance } from "fastify";
import { z } from "zod";
import type { AdminOptions } from "@/server/admin/admin-options";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { redirectWithNotice } from "@/server/admin/notice-cookie";
import { sendPage } from "@/server/admin/send-page";
import { resetPassword, verifyCredentials } from "@/server/editors/editor-accounts";
import { MIN_PASSWORD_LENGTH } from "@/server/editors/password";
import { consumeSignInAttempt } from "@/server/editors/sign-in-throttle";
import { PASSWORD_MESSAGES } from "./password-messages";
import { PasswordPage } from "./password-page";

const passwordFormSchema = z.object({
  currentPassword: z.string(),
  newPassword: z.string(),
  repeatedPassword: z.string(),
});

export function registerPasswordRoutes(admin: FastifyInstance, { database }: AdminOptions): void {
  admin.get(ADMIN_PATHS.password, (_request, reply) => sendPage(reply, <PasswordPage />));

  admin.post(ADMIN_PATHS.password, async ({ body, editorName, language }, reply) => {
    const { currentPassword, newPassword, repeatedPassword } = passwordFormSchema.parse(body);
    const messages = PASSWORD_MESSAGES[language];
    if (newPassword.length < MIN_PASSWORD_LENGTH) {
      return sendPage(reply.code(400), <PasswordPage errors={{ newPassword: messages.lengthRule }} />);
    }
    if (repeatedPassword !== newPassword) {
      return sendPage(reply.code(400), <PasswordPage errors={{ repeatedPassword: messages.mismatch }} />);
    }
    if (!(await consumeSignInAttempt(database, editorName, new Date()))) {
      return sendPage(reply.code(429), <PasswordPage errors={{ currentPassword: messages.throttled }} />);
    }
    if (!(await verifyCredentials(database, editorName, currentPassword))) {
      return sendPage(reply.code(400), <PasswordPage errors={{ currentPassword: messages.wrongPassword }} />);
    }
    await resetPassword(database, editorName, newPassword);
    return redirectWithNotice(reply, ADMIN_PATHS.signIn, messages.changed);
  });
}
