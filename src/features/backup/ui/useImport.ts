import {useEffect, useEffectEvent, useState} from 'react';
import {stopIfCancelled, type PickedFile} from '../../../shared/device';
import {useAppDispatch} from '../../../shared/store';
import {importBackup, type Preview} from '../model/importBackup';
import {inWholePercent} from './Progress';

type Step =
  | {name: 'opening' | 'importing'}
  | {name: 'password'; wrong: string | undefined; answer(password: string): void}
  | {name: 'preview'; preview: Preview; answer(): void}
  | {name: 'failed'; error: unknown};

/** Imports a file step by step for as long as the caller is mounted. Unmounting cancels. */
export function useImport(picked: PickedFile, onImported: (count: number) => void) {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<Step>({name: 'opening'});
  const [fraction, setFraction] = useState(0);
  const imported = useEffectEvent(onImported);

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    const ask = <Answer>(question: (answer: (value: Answer) => void) => Step) =>
      new Promise<Answer>((resolve, reject) => {
        stopIfCancelled(signal);
        signal.addEventListener('abort', reject);
        setStep(question(resolve));
      });

    dispatch(
      importBackup(picked, {
        signal,
        askPassword: wrong => ask(answer => ({name: 'password', wrong, answer})),
        async confirm(preview) {
          await ask<void>(answer => ({name: 'preview', preview, answer}));
          setStep({name: 'importing'});
        },
        onProgress: done => setFraction(inWholePercent(done)),
      }),
    ).then(
      count => imported(count),
      error => setStep({name: 'failed', error}),
    );
    return () => controller.abort();
  }, [dispatch, picked]);

  return {step, fraction};
}
