import { CREATE_SAVED_TABLES } from "./migrations/001-saved";
import { CREATE_DAILY_WORD_TABLES } from "./migrations/002-daily-word";
import { CREATE_GAME_TABLES } from "./migrations/003-games";
import { CREATE_BOOKMARK_TABLES } from "./migrations/004-bookmarks";
import { CREATE_CONTRIBUTION_TABLES } from "./migrations/005-contributions";

/** Append only: `PRAGMA user_version` stores how many of these a device has applied. */
export const USER_MIGRATIONS = [
  CREATE_SAVED_TABLES,
  CREATE_DAILY_WORD_TABLES,
  CREATE_GAME_TABLES,
  CREATE_BOOKMARK_TABLES,
  CREATE_CONTRIBUTION_TABLES,
];
