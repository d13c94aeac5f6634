import {counted} from './counted';

export const adding = {
  add: {
    title: 'Add voucher',
    camera: 'Take photo',
    gallery: 'Choose from gallery',
    galleryHint: (limit: number) => `Up to ${limit} photos at once`,
    manual: 'Enter manually',
    denied: {
      camera: 'Dasseo needs the camera to photograph a voucher. The photo stays on your phone.',
      gallery: 'Dasseo needs access to the photos you choose to read vouchers from them.',
    },
    galleryFailed: (cause: string) => `The gallery didn't open. ${cause}`,
    tooMany: (limit: number, left: number) =>
      `Up to ${limit} photos at once. Add the other ${left} afterwards.`,
    full: (limit: number) =>
      `Dasseo holds up to ${limit.toLocaleString('en')} vouchers. Delete used or expired ones to add more.`,
  },
  camera: {
    title: 'Camera',
    aim: 'Fit the whole voucher in the frame',
    barcodeFound: 'Barcode found',
    failed: "The camera didn't work",
  },
  review: {
    title: 'Review',
    manualTitle: 'New voucher',
    position: (current: number, total: number) => `${current} of ${total}`,
    reading: 'Reading voucher…',
    retake: 'Retake',
    skip: 'Skip',
    saved: (count: number) => (count === 1 ? 'Voucher saved' : `${count} vouchers saved`),
    open: 'Open',
    refusedTitle: "Can't use this file",
    notAnImage: 'It is not an image, or it is damaged.',
    tooLarge: (megabytes: number) => `It is larger than ${megabytes} MB.`,
    unsavedPhotos: (count: number) => `${counted(count, 'photo')} will not be saved.`,
  },
};
