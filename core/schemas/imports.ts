import {z} from 'zod';
import * as field from './fields';
import {categories, type SpotInput} from './spot';

/** What a column of a spreadsheet can hold. */
export const importFields = [
  'name',
  'reading',
  'category',
  'summary',
  'body',
  'address',
  'building',
  'lat',
  'lng',
  'position',
  'phone',
  'hours',
  'openDays',
  'closedDays',
  'startTime',
  'endTime',
  'startDate',
  'endDate',
  'dateNote',
  'image',
  'webUrl',
  'beaconId',
  'nameEn',
  'summaryEn',
  'bodyEn',
  'addressEn',
  'sourceId',
] as const;
export type ImportField = (typeof importFields)[number];

/** Column names by field. In a request, null turns off a column that would be guessed. */
const columnMapping = z.partialRecord(
  z.enum(importFields),
  z.string().nullable(),
);
export type ColumnMapping = z.infer<typeof columnMapping>;

export const spotImportOptionsSchema = z.object({
  /** For rows whose category is missing or unknown. */
  category: z.enum(categories).optional(),
  publish: z.boolean().default(false),
  dryRun: z.boolean().default(false),
  map: columnMapping.default({}),
  /** Names the data set whose places this file updates, in place of recognising it. */
  dataSet: field.requiredText(field.NAME_LENGTH).optional(),
});
export type SpotImportOptions = z.input<typeof spotImportOptionsSchema>;

/** `row` counts as a spreadsheet does, or by feature in GeoJSON. It is null for the file as a whole. */
export type ImportProblem = {
  row: number | null;
  field: string;
  message: string;
};

export type ImportedSpot = SpotInput & {id: string};

export type SpotImportReport = {
  /** The file's columns, each with its first value. */
  columns: {name: string; sample: string}[];
  /** A preview whose mapping has no `name` holds no spots: that column has to be chosen. */
  mapping: ColumnMapping;
  counts: {created: number; updated: number; unchanged: number};
  spots: ImportedSpot[];
  problems: ImportProblem[];
};

export type AddressImportReport = {
  addresses: number;
  problems: ImportProblem[];
};

export const baseMapImportOptionsSchema = z.object({
  credit: field.optionalText(500),
});

export type BaseMapImportReport = {
  url: string;
  credit: string;
  features: number;
  /** Buildings, points and whatever else the base map does not draw. */
  skipped: number;
  sizeBytes: number;
};
