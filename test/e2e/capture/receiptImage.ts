import type { Phone } from '../support/phone';

/** A till receipt lying a little askew on a table. Each row has a left and perhaps a right part. */
async function drawReceipt({ page }: Phone, rows: string[][]): Promise<Buffer> {
  const dataUrl = await page.evaluate((printed) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 1100 });
    const pen = canvas.getContext('2d');
    pen.fillStyle = '#d9d2c5';
    pen.fillRect(0, 0, 900, 1100);
    pen.rotate(0.015);
    pen.fillStyle = '#fdfdf8';
    pen.fillRect(90, 30, 740, 1010);
    pen.fillStyle = '#222';
    printed.forEach(([left, right], row) => {
      pen.font = row === 0 ? '52px Inter_700Bold' : '34px Inter_400Regular';
      pen.textAlign = right ? 'left' : 'center';
      pen.fillText(left, right ? 140 : 460, 140 + row * 72);
      pen.textAlign = 'right';
      pen.fillText(right ?? '', 780, 140 + row * 72);
    });
    return canvas.toDataURL('image/jpeg', 0.8);
  }, rows);
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

export async function chooseReceipt(phone: Phone, rows: string[][]) {
  const buffer = await drawReceipt(phone, rows);
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose from library');
  await (await chooser).setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer });
}
