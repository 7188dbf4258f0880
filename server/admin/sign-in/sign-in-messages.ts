import { defineMessages } from "@/server/admin/localization";
import { THROTTLE_WINDOW_MINUTES } from "@/server/editors/sign-in-throttle";

export const SIGN_IN_MESSAGES = defineMessages({
  tr: {
    title: "Editör girişi",
    name: "Kullanıcı adı",
    password: "Parola",
    signIn: "Giriş yap",
    help: "Hesabın yoksa ya da parolanı unuttuysan sunucuyu yöneten kişiye yaz.",
    signedOut: "Çıkış yaptın.",
    sessionExpired:
      "Oturumun kapandığı için son işlemin kaydedilmedi. Giriş yaptıktan sonra tarayıcının geri düğmesiyle forma dönebilirsin.",
    failures: {
      wrongCredentials: "Kullanıcı adı ya da parola yanlış.",
      throttled: `Çok fazla deneme yapıldı. ${THROTTLE_WINDOW_MINUTES} dakika sonra yeniden dene.`,
    },
  },
  en: {
    title: "Editor sign-in",
    name: "User name",
    password: "Password",
    signIn: "Sign in",
    help: "If you have no account or forgot your password, write to whoever runs the server.",
    signedOut: "You are signed out.",
    sessionExpired:
      "Your session had ended, so your last action was not saved. After you sign in, the browser's Back button returns to the form.",
    failures: {
      wrongCredentials: "The user name or the password is wrong.",
      throttled: `Too many attempts. Try again in ${THROTTLE_WINDOW_MINUTES} minutes.`,
    },
  },
});
