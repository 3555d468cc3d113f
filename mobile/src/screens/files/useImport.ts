import { useState } from 'react';
import { useLocale } from '#/i18n';
import type { Columns, ImportKind } from '#/lib/files/import/fields';
import { examine, type Findings } from '#/lib/files/import/questions';
import { stepOf, type Progress } from '#/lib/progress';
import { pickFile } from '#/platform/files/files';
import { nextTurn } from '#/platform/nextTurn';
import { explainFailure } from '#/services/failures';
import { openImportFile, type ImportFile } from '#/services/files/import/file';
import { previewImport, type Choices, type Preview } from '#/services/files/import/preview';
import { storeImport } from '#/services/files/import/store';
import { readBook, writeBook } from '#/stores/book';
import { runJob, withProgress } from '#/stores/job';
import { useSettings } from '#/stores/settings';

export type Answers = Findings & Pick<Choices, 'columns' | 'currency' | 'keepRepeats'>;

export type Step =
  | { name: 'start' }
  | { name: 'columns'; file: ImportFile }
  | { name: 'question'; file: ImportFile; answers: Answers }
  | { name: 'preview'; file: ImportFile; choices: Choices; preview: Preview };

const isSettled = (answers: Answers): answers is Choices =>
  typeof answers.order === 'string' && typeof answers.decimal === 'string' && answers.direction !== null;

/** The way from a file to the book: its columns, any questions, the preview. Only `store` writes. */
export function useImport() {
  const locale = useLocale();
  const settings = useSettings();
  const [step, setStep] = useState<Step>({ name: 'start' });
  const [error, setError] = useState<string>();

  const go = (work: () => Promise<Step>) =>
    runJob(async () => {
      setError(undefined);
      try {
        setStep(await work());
      } catch (failure) {
        const { key, values } = explainFailure(failure);
        setError(locale.t(key, values));
      }
    });

  async function stepAfter(file: ImportFile, answers: Answers, progress: Progress): Promise<Step> {
    if (!isSettled(answers)) return { name: 'question', file, answers };
    const preview = await readBook(previewImport, file, answers, locale, progress);
    return { name: 'preview', file, choices: answers, preview };
  }

  return {
    step,
    error,
    choose: (kind: ImportKind) =>
      go(async () => {
        const picked = await pickFile();
        if (!picked) return { name: 'start' };
        return withProgress('import.reading', async () => {
          await nextTurn();
          return { name: 'columns', file: await openImportFile(picked, kind, settings) };
        });
      }),
    match: (opened: ImportFile, columns: Columns, currency: string) =>
      go(() =>
        withProgress('import.reading', async (progress) => {
          const file = { ...opened, proposal: { columns, currency } };
          const findings = await examine(file.table, columns, file.vocabulary, stepOf(progress, 0, 0.3));
          const answers = { ...findings, columns, currency, keepRepeats: false };
          return stepAfter(file, answers, stepOf(progress, 0.3, 1));
        }),
      ),
    answer: (file: ImportFile, answers: Answers) =>
      go(() => withProgress('import.reading', (progress) => stepAfter(file, answers, progress))),
    store: (file: ImportFile, preview: Preview) =>
      go(async () => {
        await withProgress('import.working', (progress) =>
          writeBook(storeImport, file, preview, locale, progress),
        );
        return { name: 'start' };
      }),
    back: () =>
      go(async () =>
        step.name === 'question' || step.name === 'preview'
          ? { name: 'columns', file: step.file }
          : { name: 'start' },
      ),
  };
}

export type ImportFlow = ReturnType<typeof useImport>;
export type StepProps<Name extends Step['name']> = { flow: ImportFlow; step: Extract<Step, { name: Name }> };
