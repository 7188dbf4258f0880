import type { PropsWithChildren, ReactNode } from "react";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { useLanguage } from "@/server/admin/localization";

const LOGO_URL = `${ADMIN_PATHS.assets}/logo.svg`;

export function HtmlDocument({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <html lang={useLanguage()}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{`${title} – Çekuye`}</title>
        <link rel="icon" href={LOGO_URL} />
        <link rel="stylesheet" href={`${ADMIN_PATHS.assets}/styles.css`} />
      </head>
      <body>{children}</body>
    </html>
  );
}

export function Brand(): ReactNode {
  return (
    <span className="brand" lang="zza">
      <img src={LOGO_URL} alt="" width={36} height={36} />
      Çekuye
    </span>
  );
}
