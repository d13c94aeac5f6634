import {NOT_USED} from '../../src/entities/voucher';
import {addDays, type Day} from '../../src/shared/lib';
import {drawPhoto} from '../samples/drawPhoto';
import {PRODUCTS, sampleVouchers} from '../samples/vouchers';

const CAMERA = [2016, 1512] as const;
const SCREEN = [1080, 2340] as const;

/** As base64, which can leave the page. */
async function encoded(picture: Promise<Blob>): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await picture);
  await new Promise(resolve => (reader.onload = resolve));
  return String(reader.result).split(',')[1]!;
}

/** Unused vouchers, none of which is among the samples, each with a picture of its own. */
export async function drawVouchers(count: number, today: Day) {
  const drawn = [];
  for (const [index, sample] of sampleVouchers(count, today, Date.parse(today)).entries()) {
    const product = PRODUCTS[index % PRODUCTS.length]!;
    const voucher = {
      ...sample,
      ...NOT_USED,
      brand: product.brand,
      barcodeValue: `7${sample.barcodeValue.slice(1)}`,
      expiryDate: addDays(today, 10 + 3 * index),
      photo: null,
    };
    drawn.push({voucher, picture: await encoded(drawPhoto(voucher, product))});
  }
  return drawn;
}

/** Every third is a chat's screenshot, and the rest are busy scenes, as from the camera. */
function drawOrdinaryPhoto(seed: number): Promise<Blob> {
  const isChat = seed % 3 === 0;
  const [width, height] = isChat ? SCREEN : CAMERA;
  const pen = new OffscreenCanvas(width, height).getContext('2d')!;
  let state = seed + 1;
  const below = (limit: number) => (state = (state * 48_271) % 2_147_483_647) % limit;

  pen.fillStyle = `hsl(${below(360)} 40% 75%)`;
  pen.fillRect(0, 0, width, height);
  pen.font = '44px NanumGothicCoding-Bold';
  for (let row = 1; isChat && row < 19; row++) {
    pen.fillStyle = '#222';
    pen.fillText(`내일 ${1 + below(12)}시에 역 앞에서 볼까?`, 60 + below(400), 120 * row);
  }
  for (let shape = 0; !isChat && shape < 1500; shape++) {
    pen.fillStyle = `hsl(${below(360)} 45% ${15 + below(70)}% / 60%)`;
    pen.beginPath();
    pen.ellipse(below(width), below(height), below(120), below(40), below(7), 0, 2 * Math.PI);
    pen.fill();
  }
  return pen.canvas.convertToBlob({type: 'image/jpeg', quality: 0.8});
}

export const drawOrdinaryPhotos = (count: number): Promise<string[]> =>
  Promise.all(Array.from({length: count}, (_, seed) => encoded(drawOrdinaryPhoto(seed))));
