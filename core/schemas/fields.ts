import {z} from 'zod';
import {isStoredMedia} from '../media';
import {rule, type RuleName} from './messages';

/** A message given to the string itself would also replace those of its length limits. */
export const anyText = z.string({
  error: ({code}) => (code === 'invalid_type' ? 'required' : undefined),
});

/** Ids are database keys, and neither database can hold a NUL in one. */
export const id = anyText
  .min(1, rule('required'))
  .max(64)
  .refine(value => !value.includes('\0'), rule('invalid'));

export const text = (max: number) => anyText.trim().max(max);
export const requiredText = (max: number) => text(max).min(1, rule('required'));
export const optionalText = (max: number) =>
  text(max)
    .nullish()
    .transform(value => value ?? '');

/** A value that may be left out, null or blank, all of which mean null. */
export const orNull = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .preprocess(
      value => (typeof value === 'string' && !value.trim() ? null : value),
      schema.nullable(),
    )
    .default(null);

export const listOf = <Schema extends z.ZodType>(schema: Schema, max: number) =>
  z
    .array(schema)
    .max(max)
    .nullish()
    .transform(items => items ?? []);

/** Text that is stored in the spelling `respell` gives it, and refused when it gives none. */
export const respelled = (
  respell: (typed: string) => string | null,
  name: RuleName,
) =>
  text(200)
    .transform(respell)
    .pipe(z.string(rule(name)));

export const isWebLink = (url: string) =>
  /^https?:\/\/[^\s/?#\\]+([/?#][^\r\n]*)?$/i.test(url);
export const webLink = text(2000).refine(isWebLink, rule('link'));
export const mediaLink = text(2000).refine(
  url => isStoredMedia(url) || isWebLink(url),
  rule('link'),
);

const degrees = (bound: number, name: RuleName) =>
  z.number(rule(name)).min(-bound, rule(name)).max(bound, rule(name));
export const latitude = degrees(90, 'latitude');
export const longitude = degrees(180, 'longitude');
export const point = z.object({lat: latitude, lng: longitude});

/** A calendar day in the town's zone. */
export const day = z.iso.date(rule('date'));
export const instant = z.iso.datetime({offset: true, ...rule('dateTime')});

export const staffPin = respelled(typed => {
  const digits = typed.normalize('NFKC');
  return /^\d{6,12}$/.test(digits) ? digits : null;
}, 'pin');

export const NAME_LENGTH = 200;
export const LINE_LENGTH = 2000;
export const BODY_LENGTH = 20_000;

/** English for whichever of an entity's text fields have it. */
export const englishText = z
  .object({
    name: text(NAME_LENGTH),
    title: text(NAME_LENGTH),
    summary: text(LINE_LENGTH),
    body: text(BODY_LENGTH),
    address: text(LINE_LENGTH),
    hours: text(LINE_LENGTH),
    prizeName: text(NAME_LENGTH),
    discountText: text(NAME_LENGTH),
    dataCredit: text(LINE_LENGTH),
  })
  .partial();
export type EnglishText = z.infer<typeof englishText>;

/** What the server adds to everything it stores. */
export const storedFields = {id, updatedAt: instant};

export const linkTypes = [
  'spot',
  'course',
  'coupon',
  'rally',
  'notice',
  'pamphlet',
  'url',
  'none',
] as const;
export const linkFields = {
  linkType: z.enum(linkTypes).default('none'),
  linkId: orNull(text(2000)),
};
export type ContentLink = {
  linkType: (typeof linkTypes)[number];
  linkId: string | null;
};

export function checkLink(link: ContentLink, context: z.RefinementCtx) {
  const complain = (message: RuleName) =>
    context.addIssue({code: 'custom', path: ['linkId'], message});
  if (link.linkType !== 'none' && link.linkId === null) {
    complain('linkTarget');
  } else if (link.linkType === 'url' && !isWebLink(link.linkId ?? '')) {
    complain('link');
  }
}
