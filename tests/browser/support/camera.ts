import { chromium, type Locator } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { launchOptions } from './chromium';

const [WIDTH, HEIGHT] = [640, 480];

/** A browser whose camera is pointed at something on another's screen. */
export async function browserLookingAt(subject: Locator, file: string) {
  const png = [...(await subject.screenshot())];
  const brightness = await subject.page().evaluate(
    async ({ bytes, width, height }) => {
      const picture = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const frame = new OffscreenCanvas(width, height).getContext('2d')!;
      frame.fillStyle = 'grey';
      frame.fillRect(0, 0, width, height);
      // Nobody holds a phone straight.
      frame.rotate(0.1);
      frame.drawImage(picture, 170, 30, 360, 360);
      return Array.from(
        frame.getImageData(0, 0, width, height).data.filter((_, index) => index % 4 === 1),
      );
    },
    { bytes: png, width: WIDTH, height: HEIGHT },
  );
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  await writeFile(
    file,
    Buffer.concat([header, Buffer.from(brightness), Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]),
  );
  return chromium.launch(
    launchOptions(
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${file}`,
    ),
  );
}
