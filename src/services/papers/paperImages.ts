import type { FileStorage } from '../../platform/FileStorage';
import type { ApiClient, Schemas } from '../api';

type QuestionImage = Schemas['QuestionImage'];

export interface PaperImages {
  /** Resolves to a local URI, after downloading the image if it is not on the device. */
  getImageUri(studentId: string, image: QuestionImage): Promise<string>;
  /** Downloads the images one at a time, to leave bandwidth for answers. Rejects if any failed. */
  downloadImages(
    studentId: string,
    questions: Pick<Schemas['Question'], 'image' | 'optionImages'>[],
  ): Promise<void>;
}

export function createPaperImages(
  fileStorage: FileStorage,
  createApi: (studentId: string) => ApiClient,
): PaperImages {
  const pendingUris = new Map<string, Promise<string>>();

  async function loadImage(
    studentId: string,
    image: QuestionImage,
    fileName: string,
  ): Promise<string> {
    const storedUri = await fileStorage.getUri(fileName);
    if (storedUri) {
      return storedUri;
    }
    const base64 = await createApi(studentId).download(image.url);
    await fileStorage
      .writeFile(fileName, base64, 'base64')
      .catch(error => console.warn(`Could not store ${fileName}`, error));
    // With a full disk, the question must still be readable.
    return (
      (await fileStorage.getUri(fileName)) ?? `data:image/png;base64,${base64}`
    );
  }

  function getImageUri(
    studentId: string,
    image: QuestionImage,
  ): Promise<string> {
    // iOS needs an extension; decoders detect the format from the content.
    const fileName = `image-${studentId}-${image.id}.png`;
    const uri =
      pendingUris.get(fileName) ??
      loadImage(studentId, image, fileName).finally(() =>
        pendingUris.delete(fileName),
      );
    pendingUris.set(fileName, uri);
    return uri;
  }

  return {
    getImageUri,
    async downloadImages(studentId, questions) {
      const images = questions
        .flatMap(({ image, optionImages }) => [image, ...optionImages])
        .filter(image => image !== null);
      const errors: unknown[] = [];
      for (const image of images) {
        await getImageUri(studentId, image).catch(error => errors.push(error));
      }
      if (errors.length > 0) {
        throw errors[0];
      }
    },
  };
}
