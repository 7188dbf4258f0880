import { defineMessages } from "@/server/admin/localization";
import { SIGN_IN_MESSAGES } from "@/server/admin/sign-in/sign-in-messages";
import { MIN_PASSWORD_LENGTH } from "@/server/editors/password";

export const PASSWORD_MESSAGES = defineMessages({
  tr: {
    title: "Parolanı değiştir",
    currentPassword: "Şimdiki parola",
    newPassword: "Yeni parola",
    repeatedPassword: "Yeni parola (tekrar)",
    lengthRule: `En az ${MIN_PASSWORD_LENGTH} karakter kullan.`,
    wrongPassword: "Bu parola yanlış.",
    throttled: SIGN_IN_MESSAGES.tr.failures.throttled,
    mismatch: "İki parola aynı değil.",
    changed: "Parolan değişti ve bütün oturumların kapandı. Yeni parolanla giriş yap.",
  },
  en: {
    title: "Change your password",
    currentPassword: "Current password",
    newPassword: "New password",
    repeatedPassword: "New password again",
    lengthRule: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    wrongPassword: "This password is wrong.",
    throttled: SIGN_IN_MESSAGES.en.failures.throttled,
    mismatch: "The two passwords differ.",
    changed: "Your password is changed and all your sessions have ended. Sign in with the new password.",
  },
});
