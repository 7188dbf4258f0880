import differenceWith from "lodash/differenceWith";
import isEqual from "lodash/isEqual";
import { Fragment, type ReactNode } from "react";
import type { LexiconEntry } from "@/core/lexicon/entry";
import { entryFieldsSchema } from "@/core/lexicon/entry-fields";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import { ZazakiText } from "@/server/admin/components/zazaki-text";
import { useMessages } from "@/server/admin/localization";
import { ENTRY_MESSAGES } from "./entry-messages";
import { getClipUrl } from "./entry-urls";

const FIELD_NAMES = [...entryFieldsSchema.keyof().options, "audioId"] as const;
type FieldName = (typeof FIELD_NAMES)[number];

/** Lists the fields that differ between two versions of an entry. */
export function EntryChanges({ before, after }: { before: LexiconEntry; after: LexiconEntry }): ReactNode {
  const messages = useMessages(ENTRY_MESSAGES);
  const changedNames = FIELD_NAMES.filter((name) => !isEqual(before[name], after[name]));
  if (changedNames.length === 0) {
    return null;
  }
  const removed = omitSharedItems(before, after);
  const added = omitSharedItems(after, before);
  return (
    <dl className="facts entry-changes">
      {changedNames.map((name) => (
        <Fragment key={name}>
          <dt>{messages.fields[name]}</dt>
          <dd>
            {hasValue(removed, name) && (
              <del className="tone-error">
                <span className="visually-hidden">{messages.before} </span>
                <FieldValue entry={removed} name={name} />
              </del>
            )}{" "}
            {hasValue(added, name) && (
              <ins className="tone-success">
                <span className="visually-hidden">{messages.after} </span>
                <FieldValue entry={added} name={name} />
              </ins>
            )}
          </dd>
        </Fragment>
      ))}
    </dl>
  );
}

export function FieldValue({ entry, name }: { entry: LexiconEntry; name: FieldName }): ReactNode {
  const { wordTypes, genders } = useMessages(COMMON_MESSAGES);
  const messages = useMessages(ENTRY_MESSAGES);
  switch (name) {
    case "headword":
      return <ZazakiText>{entry.headword}</ZazakiText>;
    case "variants":
      return <ZazakiText>{entry.variants.join("; ")}</ZazakiText>;
    case "type":
      return wordTypes[entry.type];
    case "gender":
      return genders[entry.gender];
    case "examples":
      return entry.examples
        .map(({ zazaki, turkish, source }) => [zazaki, turkish, source].filter(Boolean).join(" – "))
        .join("; ");
    case "excludeFromGames":
      return entry.excludeFromGames ? messages.yes : messages.no;
    case "audioId":
      return entry.audioId !== null && <a href={getClipUrl(entry.audioId)}>{messages.audio.listen}</a>;
    default:
      return entry[name].join("; ");
  }
}

function omitSharedItems(entry: LexiconEntry, other: LexiconEntry): LexiconEntry {
  return {
    ...entry,
    variants: subtractItems(entry.variants, other.variants),
    tags: subtractItems(entry.tags, other.tags),
    senses: subtractItems(entry.senses, other.senses),
    examples: subtractItems(entry.examples, other.examples),
    sources: subtractItems(entry.sources, other.sources),
  };
}

/** Keeps all `items` when the two lists differ only in order. */
function subtractItems<Item>(items: Item[], otherItems: Item[]): Item[] {
  const ownItems = differenceWith(items, otherItems, isEqual);
  return ownItems.length === 0 && items.length === otherItems.length ? items : ownItems;
}

function hasValue(entry: LexiconEntry, name: FieldName): boolean {
  return entry[name] !== null && !isEqual(entry[name], []);
}
