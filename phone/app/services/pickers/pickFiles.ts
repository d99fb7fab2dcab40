import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import type {PickedFile, PickFiles} from './types';

/** Twice what the server keeps, and a fraction of a camera's original to send. */
const LONGEST_SIDE = 3200;

type Found = {
  uri?: string;
  name?: string | null;
  type?: string | null;
  size?: number | null;
};

function toPickedFile({uri, size, ...found}: Found): PickedFile {
  const name = found.name ?? 'file';
  // Android refuses to send a part that has no type.
  const type = found.type ?? 'application/octet-stream';
  // React Native's FormData reads the file by its uri, where a browser's takes a Blob.
  return {name, size: size ?? null, part: {uri, name, type} as unknown as Blob};
}

async function pickPictures(most: number) {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: most,
    maxWidth: LONGEST_SIDE,
    maxHeight: LONGEST_SIDE,
    // Below 1, both systems encode HEIC again as JPEG, which the server can read.
    quality: 0.9,
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) {
    throw new Error(errorMessage ?? errorCode);
  }
  return assets.map(({uri, fileName, type, fileSize}) =>
    toPickedFile({uri, name: fileName, type, size: fileSize}),
  );
}

async function pickDocument(type: string) {
  try {
    return (await pick({type})).map(toPickedFile);
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
}

export const pickFiles: PickFiles = (sort, most) =>
  sort === 'picture'
    ? pickPictures(most)
    : pickDocument(sort === 'pdf' ? types.pdf : types.allFiles);
