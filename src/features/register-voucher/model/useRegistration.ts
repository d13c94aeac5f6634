import {useEffect, useRef, useState} from 'react';
import {saveVouchers, type VoucherDetails} from '../../../entities/voucher';
import type {StackRoutes} from '../../../shared/routes';
import {useAppDispatch} from '../../../shared/store';
import {openPhotoQueue, type PhotoQueue, type QueuedPhoto} from './photoQueue';

/** Steps through the picked photos, or through one voucher with no photo when there are none. */
export function useRegistration(
  {images, liveBarcodes}: StackRoutes['Review'],
  onFinish: (savedIds: string[]) => void,
) {
  const dispatch = useAppDispatch();
  const queue = useRef<PhotoQueue>(null);
  const [progress, setProgress] = useState<Record<number, QueuedPhoto>>({});
  const [{index, savedIds}, setStep] = useState({index: 0, savedIds: [] as string[]});

  useEffect(() => {
    const opened = dispatch(
      openPhotoQueue(images, liveBarcodes ?? [], (index, photo) =>
        setProgress(all => ({...all, [index]: photo})),
      ),
    );
    queue.current = opened;
    return () => {
      queue.current = null;
      opened.close();
    };
  }, [dispatch, images, liveBarcodes]);

  function advance(saved: string[]) {
    if (!queue.current) return;
    if (index + 1 < images.length) setStep({index: index + 1, savedIds: saved});
    else onFinish(saved);
  }

  const current: QueuedPhoto = progress[index] ?? {};
  return {
    index,
    current,
    async save(details: VoucherDetails) {
      const saving = dispatch(saveVouchers({add: [{...details, photo: current.photo ?? null}]}));
      await queue.current?.keep(index, saving);
      advance([...savedIds, ...(await saving).map(({id}) => id)]);
    },
    skip() {
      queue.current?.skip(index);
      advance(savedIds);
    },
    retry: () => queue.current?.retry(index),
  };
}
