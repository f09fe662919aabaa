interface SamplePhoto {
  label: string;
  width: number;
  height: number;
}

const BREAKER_COUNT = 12;

function drawBreakerRow(context: OffscreenCanvasRenderingContext2D, y: number): void {
  context.fillStyle = '#37474f';
  context.fillRect(-385, y - 5, 770, 170);
  for (let index = 0; index < BREAKER_COUNT; index += 1) {
    const x = -378 + index * 63;
    context.fillStyle = '#f5f5f0';
    context.fillRect(x, y, 60, 160);
    context.fillStyle = index < 2 ? '#c62828' : '#263238';
    context.fillRect(x + 10, y + 84, 40, 36);
    context.font = '20px sans-serif';
    context.fillText('C20', x + 30, y + 44);
  }
}

/** Draws a distribution board and returns it as a JPEG. */
export async function drawSamplePhoto({ label, width, height }: SamplePhoto): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');

  const wall = context.createLinearGradient(0, 0, width, height);
  wall.addColorStop(0, '#90a4ae');
  wall.addColorStop(1, '#455a64');
  context.fillStyle = wall;
  context.fillRect(0, 0, width, height);

  context.translate(width / 2, height / 2);
  context.fillStyle = '#e8771e';
  context.fillRect(-480, -520, 960, 1040);
  context.fillStyle = '#dfe3e5';
  context.fillRect(-440, -480, 880, 960);
  context.textAlign = 'center';
  context.fillStyle = '#212121';
  context.font = 'bold 64px sans-serif';
  context.fillText(label, 0, -370);
  for (const y of [-290, -40, 210]) drawBreakerRow(context, y);

  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return new Uint8Array(await blob.arrayBuffer());
}
