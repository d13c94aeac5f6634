import {icons} from '@iconify-json/streamline-pixel/icons.json';
import {groupDigits, loadBarcodeDrawing, type Voucher} from '../../src/entities/voucher';
import {PHOTO_SIZE, type PRODUCTS} from './vouchers';

async function imageOf(svg: string) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  return image;
}

/** A card in the commonest real layout: picture, brand, name, bars, then a table. */
export async function drawPhoto(voucher: Voucher, {picture, hue}: (typeof PRODUCTS)[number]) {
  const {width, height} = PHOTO_SIZE;
  const pen = new OffscreenCanvas(width, height).getContext('2d')!;
  const box = (color: string, ...frame: [number, number, number, number]) => {
    pen.fillStyle = color;
    pen.fillRect(...frame);
  };
  const write = (text: string, y: number, size: number, align: CanvasTextAlign, color = '#222') => {
    Object.assign(pen, {
      font: `${size}px NanumGothicCoding-Bold`,
      textAlign: align,
      fillStyle: color,
    });
    pen.fillText(text, {left: 70, right: width - 70}[align as string] ?? width / 2, y);
  };
  await document.fonts.load('1px NanumGothicCoding-Bold');

  const {drawBarcode} = await loadBarcodeDrawing();
  const {body} = icons[`food-drink-${picture}` as keyof typeof icons];
  const food = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32" color="hsl(${hue} 60% 26%)">${body}</svg>`;
  const bars = drawBarcode(voucher.barcodeValue, 'CODE128');
  box(`hsl(${hue} 70% 68%)`, 0, 0, width, height);
  box('#fff', 24, 24, width - 48, height - 48);
  box(`hsl(${hue} 70% 88%)`, 56, 56, width - 112, 580);
  pen.drawImage(await imageOf(food), 160, 110, 400, 400);
  write(voucher.brand, 750, 30, 'left', '#777');
  write(voucher.name, 810, 42, 'left');
  pen.setTransform(605 / bars.width, 0, 0, 170 / bars.height, 58, 860);
  pen.translate(-bars.x, -bars.y);
  pen.fillStyle = '#000';
  pen.fill(new Path2D(bars.path));
  pen.resetTransform();
  write(groupDigits(voucher.barcodeValue), 1085, 42, 'center');
  Object.entries({
    교환처: voucher.brand,
    유효기간: voucher.expiryDate.replaceAll('-', '.'),
  }).forEach(([label, value], row) => {
    write(label, 1180 + row * 64, 30, 'left', '#777');
    write(value, 1180 + row * 64, 30, 'right');
  });
  write('SAMPLE', 1335, 28, 'center', '#777');
  return pen.canvas.convertToBlob({type: 'image/jpeg'});
}
