import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.ts';
import { createSvg, uploadImage } from './paperHelpers.ts';

const { signInStaff } = await setUpServer();

function createBlankImage(width, height) {
  return sharp({
    create: { width, height, channels: 4, background: 'transparent' },
  });
}

async function storeImage(source) {
  const author = await signInStaff('author');
  const { body: image } = await uploadImage(author, source).expect(201);
  const { body: bytes } = await author.get(
    `/admin/question-images/${image.id}`,
  );
  return { ...image, bytes, metadata: await sharp(bytes).metadata() };
}

it.each(['png', 'jpeg', 'webp'])(
  'scales a large %s diagram down to a PNG',
  async format => {
    const { metadata } = await storeImage(
      await createBlankImage(2560, 640).toFormat(format).toBuffer(),
    );

    expect(metadata).toMatchObject({ format: 'png', width: 1280, height: 320 });
  },
);

it('stores a photograph as an upright JPEG without its metadata', async () => {
  const photograph = sharp(randomBytes(600 * 400 * 3), {
    raw: { width: 600, height: 400, channels: 3 },
  });

  const { metadata } = await storeImage(
    await photograph.withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );

  expect(metadata).toMatchObject({ format: 'jpeg', width: 400, height: 600 });
  expect(metadata.exif).toBeUndefined();
});

it('puts a transparent image on white', async () => {
  const { bytes } = await storeImage(
    await createBlankImage(1, 1).png().toBuffer(),
  );

  expect([...(await sharp(bytes).raw().toBuffer())]).toEqual([255, 255, 255]);
});

it('rasterizes an SVG at three times its display size', async () => {
  const image = await storeImage(createSvg());

  expect(image).toMatchObject({
    width: 100,
    height: 60,
    metadata: { format: 'png', width: 300, height: 180 },
  });
});

it.each([
  ['Poppins, sans-serif', '8', '9'],
  ['Arial', '₹', 'क'],
  ['sans-serif', '∠', 'θ'],
])(
  'draws SVG text in %s, with different glyphs for %s and %s',
  async (fontFamily, firstText, secondText) => {
    const storeText = text =>
      storeImage(
        createSvg(
          `<text y="40" font-size="30" font-family="${fontFamily}">${text}</text>`,
        ),
      );

    const firstImage = await storeText(firstText);
    const secondImage = await storeText(secondText);

    expect(firstImage.bytes.equals(secondImage.bytes)).toBe(false);
  },
);

it.each([
  ['a file that is no image', Buffer.from('text'), 'not a readable'],
  [
    'an SVG that links a file',
    createSvg('<image href="other.png"/>'),
    'outside itself',
  ],
  [
    'an SVG filter that links a file',
    createSvg('<filter><feImage xlink:href="other.png"/></filter>'),
    'outside itself',
  ],
  [
    'an SVG with an entity',
    Buffer.from(`<!DOCTYPE svg [<!ENTITY a "b">]>${createSvg()}`),
    'outside itself',
  ],
  [
    'a GIF',
    await createBlankImage(2, 2).gif().toBuffer(),
    'GIF images are not supported',
  ],
])('rejects %s', async (_name, bytes, expectedMessage) => {
  const response = await uploadImage(await signInStaff('author'), bytes);

  expect(response).toMatchObject({
    status: 400,
    body: {
      errors: [
        { field: 'file', message: expect.stringContaining(expectedMessage) },
      ],
    },
  });
});
