import { z } from "zod";

/** The permanent id of a guide section or special day. It appears in file names, URLs and users' bookmarks. */
export const contentIdSchema = z.string().regex(/^[a-z0-9-]{1,60}$/, "Expected 1 to 60 of a-z, 0-9 and -");
