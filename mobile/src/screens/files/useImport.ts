import { useState } from 'react';
import { useLocale } from '#/i18n';
import type { ImportKind } from '#/lib/files/import/fields';
import type { Answers, Question } from '#/lib/files/import/questions';
import { pickFile } from '#/platform/files/files';
import { nextTurn } from '#/platform/nextTurn';
import { explainFailure } from '#/services/failures';
import {
  openImportFile,
  proposalFor,
  type ImportFile,
  type Opening,
  type OpeningQuestion,
} from '#/services/files/import/file';
import { previewImport, type Preview } from '#/services/files/import/preview';
import { storeImport } from '#/services/files/import/store';
import { readBook, writeBook } from '#/stores/book';
import { runJob, withProgress } from '#/stores/job';
import { useSettings } from '#/stores/settings';

export type Step =
  | { name: 'start' }
  | { name: 'opening'; opening: Opening; question: OpeningQuestion }
  | { name: 'columns'; file: ImportFile }
  | { name: 'question'; file: ImportFile; question: Question }
  | { name: 'preview'; file: ImportFile; preview: Preview };

/** The way from a file to the book: its columns, any questions, the preview. Only `store` writes. */
export function useImport() {
  const locale = useLocale();
  const settings = useSettings();
  const [step, setStep] = useState<Step>({ name: 'start' });
  // As she left the columns. Going back there takes back the answers given since.
  const [matched, setMatched] = useState<ImportFile>();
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

  const open = (opening: Opening) =>
    withProgress('import.reading', async (progress): Promise<Step> => {
      await nextTurn();
      const file = await readBook(openImportFile, opening, settings, progress);
      return 'about' in file ? { name: 'opening', opening, question: file } : { name: 'columns', file };
    });

  const answer = (before: ImportFile, changes: Partial<Answers>) =>
    go(async () => {
      const file = { ...before, answers: { ...before.answers, ...changes } };
      if (step.name === 'columns') setMatched(file);
      const found = await withProgress('import.reading', (progress) =>
        readBook(previewImport, file, locale, progress),
      );
      return 'about' in found
        ? { name: 'question', file, question: found }
        : { name: 'preview', file, preview: found };
    });

  return {
    step,
    error,
    answer,
    choose: (kind: ImportKind) =>
      go(async () => {
        const picked = await pickFile();
        return picked ? open({ picked, kind }) : { name: 'start' };
      }),
    reopen: (opening: Opening) => go(() => open(opening)),
    forget: (file: ImportFile) =>
      go(async () => ({
        name: 'columns',
        file: { ...file, isRemembered: false, answers: await readBook(proposalFor, file, settings) },
      })),
    store: (file: ImportFile, preview: Preview) =>
      go(async () => {
        await withProgress('import.working', (progress) =>
          writeBook(storeImport, file, preview, locale, progress),
        );
        setMatched(undefined);
        return { name: 'start' };
      }),
    back: () =>
      go(async () =>
        matched && (step.name === 'question' || step.name === 'preview')
          ? { name: 'columns', file: matched }
          : { name: 'start' },
      ),
  };
}

export type ImportFlow = ReturnType<typeof useImport>;
export type StepProps<Name extends Step['name']> = { flow: ImportFlow; step: Extract<Step, { name: Name }> };
