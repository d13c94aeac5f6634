export function voucher(fields = {}) {
  const {name = 'Americano', id = name} = fields;
  return {
    id,
    name,
    brand: 'Cafe B',
    expiryDate: '2027-01-17',
    barcodeValue: '900012345678',
    barcodeFormat: 'CODE128',
    photo: {name: `${id}.jpg`, aspect: 0.5, crop: null, fingerprint: null},
    memo: '',
    amount: null,
    spends: [],
    noExtension: false,
    differsFromPhoto: false,
    usedAt: fields.usedReason ? '2027-01-05T03:00:00.000Z' : null,
    usedReason: null,
    giftMessage: null,
    createdAt: '2026-12-01T00:00:00.000Z',
    updatedAt: '2026-12-01T00:00:00.000Z',
    ...fields,
  };
}

/** A gallery image, carrying what the fake recognizer will find in it. */
export function picture({
  name = 'Americano',
  expiry = '2027.01.17',
  code = '900012345678',
  ...rest
} = {}) {
  const lines = [`상품명: ${name}`, '교환처: Cafe B', `유효기간: ${expiry}`].map(text => ({text}));
  return {
    uri: `file:///picked/${name}`,
    bytes: 200_000,
    size: {width: 1080, height: 2160},
    content: {lines, barcodes: [{value: code, format: 'CODE128'}]},
    ...rest,
  };
}
