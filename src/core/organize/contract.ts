/** What the app and its backend say to each other. Both sides validate with these schemas. */
import * as v from 'valibot';
import { LIMITS } from '../model';
import { oneLine, tagName } from '../text/tidy';

export const INSTALL_ID_HEADER = 'X-Install-Id';

export const BACKEND_LIMITS = {
  timeoutMs: 20_000,
  /** Room for the page's description and the shared text. */
  description: 2 * LIMITS.description,
  /** Of the user's genres, and of the user's tags, in a request. */
  names: 50,
  replyTags: 5,
  furtherPlaces: 20,
  /** Room for the longest valid request with every character escaped. */
  requestBytes: 160 * 1024,
  replyBytes: 128 * 1024,
} as const;

const text = (limit: number): v.GenericSchema<string> => v.pipe(v.string(), v.maxLength(limit));

const names = (limit: number): v.GenericSchema<string[]> =>
  v.pipe(v.array(text(limit)), v.maxLength(BACKEND_LIMITS.names));

export const OrganizeRequestSchema = v.object({
  title: text(LIMITS.title),
  description: text(BACKEND_LIMITS.description),
  note: text(LIMITS.note),
  genres: v.optional(names(LIMITS.genreName)),
  /** Most used first. */
  tags: v.optional(names(LIMITS.tagName)),
  /** A BCP 47 tag. */
  language: v.optional(v.pipe(text(35), v.regex(/^[a-z]{2,3}(-[a-z\d]+)*$/i))),
});
export type OrganizeRequest = v.InferOutput<typeof OrganizeRequestSchema>;

/** Null and blank both mean none. So does a value too long to store, which is no name and would be wrong if cut. */
const valueOrNone = (limit: number): v.GenericSchema<string | null> =>
  v.pipe(
    v.nullable(v.string()),
    v.transform((given) => {
      const value = oneLine(given ?? '');
      return value !== '' && value.length <= limit ? value : null;
    }),
  );

const storableTags = (given: string[] | null): string[] =>
  [...new Set(given?.map(tagName))]
    .filter((tag) => tag !== '' && tag.length <= LIMITS.tagName)
    .slice(0, BACKEND_LIMITS.replyTags);

const PlaceSchema = v.object({ shopName: valueOrNone(LIMITS.shopName), address: valueOrNone(LIMITS.address) });
export type ReplyPlace = v.InferOutput<typeof PlaceSchema>;

export const OrganizeReplySchema = v.object({
  ...PlaceSchema.entries,
  genre: valueOrNone(LIMITS.genreName),
  tags: v.pipe(v.nullable(v.array(v.string())), v.transform(storableTags)),
  /** The places of a round-up after the first, which is `shopName` and `address`. */
  places: v.pipe(
    v.nullish(v.array(PlaceSchema), []),
    v.transform((places) => places.slice(0, BACKEND_LIMITS.furtherPlaces)),
  ),
});
export type OrganizeReply = v.InferOutput<typeof OrganizeReplySchema>;
