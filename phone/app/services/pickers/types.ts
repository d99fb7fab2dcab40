export type PickedFile = {
  name: string;
  /** Null when the system does not tell. */
  size: number | null;
  /** What `FormData` takes on this platform. */
  part: Blob;
};

/** A `data` file may be of any type: phones know none for GPX or GeoJSON. */
export type FileSort = 'picture' | 'pdf' | 'data';

/** Gives no files when the person cancels. */
export type PickFiles = (sort: FileSort, most: number) => Promise<PickedFile[]>;

export type DateInputProps = {
  label: string;
  /** A `date` is YYYY-MM-DD and a `time` is HH:MM, on no particular zone's clock. Blank is none. */
  mode: 'date' | 'time';
  value: string;
  /** Where the picker opens while the value is blank. */
  suggestion: string;
  refused: boolean;
  onChange: (value: string) => void;
};
