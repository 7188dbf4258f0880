/** The back office account of `npm run dev:server` and of the tests. Production has no default account. */
export const TEST_LOGIN = { name: "editor", password: "cekuye-dev" };
