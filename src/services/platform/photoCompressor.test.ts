import { compressExpoPhoto } from "./photoCompressor";

jest.mock("expo-image-manipulator", () => ({
  ...jest.requireActual<object>("expo-image-manipulator"),
  ImageManipulator: { manipulate: jest.fn() },
}));

const { manipulate } = jest.requireMock<{ ImageManipulator: { manipulate: jest.Mock } }>(
  "expo-image-manipulator",
).ImageManipulator;

interface Size {
  width: number;
  height: number;
}

/** As on both platforms, `resize` keeps the aspect ratio and also enlarges. */
function mockSourceImage(sourceSize: Size, saveError?: Error) {
  let size = sourceSize;
  const liveObjects = new Set<string>(["context"]);
  manipulate.mockReturnValue({
    release: () => liveObjects.delete("context"),
    resize: ({ width, height }: Partial<Size>) => {
      const scale = width ? width / size.width : (height ?? size.height) / size.height;
      size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
    },
    renderAsync: async () => {
      const name = `${size.width}x${size.height}`;
      liveObjects.add(name);
      return {
        ...size,
        release: () => liveObjects.delete(name),
        saveAsync: async ({ format }: { format: string }) => {
          if (saveError) throw saveError;
          return { uri: `${name}.${format}` };
        },
      };
    },
  });
  return liveObjects;
}

test.each([
  [4032, 3024, "1280x960.jpeg"],
  [3024, 4032, "960x1280.jpeg"],
  [2000, 2000, "1280x1280.jpeg"],
  [1280, 720, "1280x720.jpeg"],
  [640, 480, "640x480.jpeg"],
])("a photo of %d by %d px is encoded as %s", async (width, height, expected) => {
  mockSourceImage({ width, height });

  expect(await compressExpoPhoto("file:///cache/Camera/1.jpg")).toBe(expected);
});

test("a failed write rejects and releases the native images", async () => {
  const liveObjects = mockSourceImage({ width: 4032, height: 3024 }, new Error("ENOSPC"));

  await expect(compressExpoPhoto("file:///cache/Camera/1.jpg")).rejects.toThrow("ENOSPC");
  expect([...liveObjects]).toEqual([]);
});
