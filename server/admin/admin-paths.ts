export const ADMIN_PATHS = {
  root: "/admin",
  assets: "/admin/assets",
  signIn: "/admin/sign-in",
  signOut: "/admin/sign-out",
  password: "/admin/password",
  review: "/admin/review",
  entries: "/admin/entries",
  guide: "/admin/guide",
  calendar: "/admin/calendar",
  transfer: "/admin/transfer",
  releases: "/admin/releases",
} as const;

/** Appends `parameters` to `path` as a query string, omitting empty values. */
export function buildUrl(path: string, parameters: Record<string, string | number | undefined>): string {
  const query = new URLSearchParams();
  for (const [name, value = ""] of Object.entries(parameters)) {
    if (value !== "") {
      query.set(name, String(value));
    }
  }
  return query.size === 0 ? path : `${path}?${query.toString()}`;
}
